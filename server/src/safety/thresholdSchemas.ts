import { z } from 'zod';
import { metricSchema } from '../devices/metricCatalog.js';
import { idSchema } from '../http/schemas.js';

const MAX_TARGET_COUNT = 1000;

const limitTypeSchema = z.enum(['min', 'max']).meta({ id: 'LimitType' });
const severitySchema = z.enum(['warning', 'critical']).meta({ id: 'ThresholdSeverity' });
const limitSchema = z.number().nullable().describe('In the metric unit; an equal value is inside');
const targetSchema = z.object({ deviceId: idSchema, limitType: limitTypeSchema });

export const thresholdRequestSchema = z
  .object({
    metric: metricSchema,
    min: limitSchema.default(null),
    max: limitSchema.default(null),
    severity: severitySchema,
    failSafeTargets: z.array(targetSchema).max(MAX_TARGET_COUNT).default([]),
  })
  .meta({ id: 'ThresholdRequest' });

export type ThresholdRequest = z.output<typeof thresholdRequestSchema>;

export const thresholdSchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    metric: metricSchema,
    min: limitSchema,
    max: limitSchema,
    severity: severitySchema,
    failSafeTargets: z.array(targetSchema.extend({ deviceName: z.string() })),
    breachedLimits: z.array(limitTypeSchema).describe('The limits with an unresolved alert'),
  })
  .meta({ id: 'Threshold' });

export type Threshold = z.infer<typeof thresholdSchema>;

export const failSafeLinkSchema = z
  .object({
    thresholdId: idSchema,
    metric: metricSchema,
    limitType: limitTypeSchema,
    limit: z.number(),
    sourceDeviceId: idSchema.describe('The device that has the threshold'),
    sourceDeviceName: z.string(),
    targetDeviceId: idSchema.describe('The device that is switched off'),
    targetDeviceName: z.string(),
    isRemovedByZoneChange: z.boolean().describe('False when a device follows its own threshold'),
  })
  .meta({ id: 'FailSafeLink' });

export type FailSafeLink = z.infer<typeof failSafeLinkSchema>;
