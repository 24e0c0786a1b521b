import { z } from 'zod';
import { alertSchema } from '../alerts/schemas.js';
import { commandSchema } from '../commands/schemas.js';
import { metricSchema } from '../devices/metricCatalog.js';
import { idSchema, instantSchema } from '../http/schemas.js';

const chartRangeSchema = z.enum(['1h', '24h', '7d', '30d']).meta({ id: 'ChartRange' });

export type ChartRange = z.infer<typeof chartRangeSchema>;

export const chartQuerySchema = z.object({
  range: chartRangeSchema.default('24h'),
  metric: metricSchema.optional().describe("Defaults to the device's first metric"),
});

export const chartSchema = z
  .object({
    metric: metricSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    points: z.array(
      z.object({
        at: instantSchema,
        min: z.number(),
        avg: z.number(),
        max: z.number(),
        isAfterGap: z.boolean().describe('Whether readings are missing since the previous point'),
      }),
    ),
  })
  .meta({ id: 'Chart' });

export type Chart = z.infer<typeof chartSchema>;

export const dateRangeSchema = z.object({
  from: z.iso.date().optional().describe("The first day, in the site's time zone"),
  to: z.iso.date().optional().describe("The last day (inclusive), in the site's time zone"),
});

export type DateRange = z.infer<typeof dateRangeSchema>;

const entryTypeSchema = z.enum(['reading', 'command', 'alert']);

export type EntryType = z.infer<typeof entryTypeSchema>;

export const logQuerySchema = dateRangeSchema.extend({
  types: z
    .string()
    .default(entryTypeSchema.options.join())
    .transform((text) => text.split(','))
    .pipe(z.array(entryTypeSchema))
    .describe('A comma-separated subset of reading, command and alert'),
});

export const exportQuerySchema = logQuerySchema.extend({
  terminator: z
    .enum(['nul'])
    .optional()
    .describe('Appends a NUL byte to a complete export, which reveals truncation by a proxy'),
});

const entrySchema = z.object({ id: z.string(), at: instantSchema });
const deviceEntrySchema = entrySchema.extend({ deviceId: idSchema, deviceName: z.string() });

export const logEntrySchema = z
  .discriminatedUnion('type', [
    deviceEntrySchema.extend({
      type: z.literal('reading'),
      readings: z.array(z.object({ metric: metricSchema, value: z.number() })),
    }),
    deviceEntrySchema.extend({
      type: z.literal('command'),
      command: commandSchema,
      senderName: z
        .string()
        .nullable()
        .describe(
          'The member or routine; null for the fail-safe, a former member, or a routine that is not saved',
        ),
    }),
    entrySchema.extend({
      type: z.literal('alert'),
      deviceName: z.string().nullable(),
      alert: alertSchema,
    }),
  ])
  .meta({ id: 'LogEntry' });

export type LogEntry = z.infer<typeof logEntrySchema>;

export const runTimeSchema = z
  .object({
    last24HoursSec: z.number(),
    days: z.array(z.object({ date: z.iso.date(), durationSec: z.number() })),
  })
  .meta({ id: 'RunTime' });

export type RunTime = z.infer<typeof runTimeSchema>;
