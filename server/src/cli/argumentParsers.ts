import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { metricSchema } from '../devices/metricCatalog.js';
import { deviceKindSchema, serialSchema } from '../devices/schemas.js';

const MAX_BATCH_SIZE = 5000;

function createParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues[0]?.message ?? result.error.message);
  };
}

const normalizedTextSchema = z.string().trim().toLowerCase();

/** Splits at commas and spaces, and drops repeated entries. */
const listSchema = normalizedTextSchema.transform((text) => [
  ...new Set(text.split(/[\s,]+/).filter(Boolean)),
]);

const hostSchema = z.union([z.ipv6(), z.hostname()], 'Expected a host name or an IP address');

export const parseSerial = createParser(serialSchema);
export const parseKind = createParser(normalizedTextSchema.pipe(deviceKindSchema));
export const parseMetrics = createParser(listSchema.pipe(z.array(metricSchema)));
export const parseHosts = createParser(listSchema.pipe(z.array(hostSchema).min(1)));
export const parseCount = createParser(z.coerce.number().int().min(1).max(MAX_BATCH_SIZE));
