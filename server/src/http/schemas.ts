import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;

/** Lower-cased, because ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

/** A Date in handlers, and an ISO 8601 string on the wire. For responses only. */
export const instantSchema = z.date();

export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed, non-empty text that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'Text must not contain NUL characters or unpaired surrogates',
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
