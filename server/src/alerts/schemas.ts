import { z } from 'zod';
import { idSchema, instantSchema } from '../http/schemas.js';

export const alertSeveritySchema = z
  .enum(['info', 'warning', 'critical'])
  .meta({ id: 'AlertSeverity' });

export const alertSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    deviceId: idSchema.nullable(),
    routineId: idSchema.nullable(),
    kind: z.enum([
      'fault',
      'threshold',
      'offline',
      'estop',
      'routine_failed',
      'routine_notification',
    ]),
    severity: alertSeveritySchema,
    title: z.string(),
    message: z.string(),
    at: instantSchema,
    resolvedAt: instantSchema.nullable(),
    acknowledgedAt: instantSchema.nullable(),
    acknowledgedBy: idSchema.nullable(),
    acknowledgedByName: z
      .string()
      .nullable()
      .describe('Null when unacknowledged, or for a former member'),
  })
  .meta({ id: 'Alert' });

export type Alert = z.infer<typeof alertSchema>;

export const alertSummarySchema = z
  .object({
    unacknowledgedCount: z.int().describe('Unacknowledged warnings and critical alerts'),
    resolvedCount: z.int().describe('How many of those are resolved'),
    criticalAlert: alertSchema
      .nullable()
      .describe('The newest unacknowledged critical alert, unresolved ones first'),
    recentAlerts: z
      .array(alertSchema)
      .describe('The newest unacknowledged alerts of the last 24 hours'),
  })
  .meta({ id: 'AlertSummary' });

export type AlertSummary = z.infer<typeof alertSummarySchema>;
