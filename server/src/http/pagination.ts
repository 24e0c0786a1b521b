import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/** The position of a row in a list ordered by time, then sequence number, both descending. */
export interface Cursor {
  at: Date;
  sequenceNumber: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorSchema = z
  .string()
  .regex(/^\d{1,14}_\d{1,15}$/)
  .transform((text): Cursor => {
    const [milliseconds, sequenceNumber] = text.split('_');
    return { at: new Date(Number(milliseconds)), sequenceNumber: Number(sequenceNumber) };
  });

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

/** `rows` come from a query with `LIMIT limit + 1`; the extra row shows that a next page exists. */
export function createPage<Row extends Cursor>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem ? `${lastItem.at.getTime()}_${lastItem.sequenceNumber}` : null,
  };
}
