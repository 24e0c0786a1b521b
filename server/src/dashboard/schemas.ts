import { z } from 'zod';
import { alertSeveritySchema } from '../alerts/schemas.js';
import { commandSchema } from '../commands/schemas.js';
import { DEVICE_STATUSES } from '../devices/deviceStatus.js';
import { metricSchema } from '../devices/metricCatalog.js';
import { deviceKindSchema, failSafeSchema } from '../devices/schemas.js';
import { idSchema, instantSchema } from '../http/schemas.js';

const latestReadingSchema = z
  .object({
    metric: metricSchema,
    value: z.number(),
    unit: z.string(),
    at: instantSchema,
    isStale: z.boolean(),
  })
  .meta({ id: 'LatestReading' });

const runSchema = z.object({
  startedAt: instantSchema,
  endsAt: instantSchema.nullable().describe('The end of the timer or of the maximum run'),
  source: z.enum(['manual', 'routine', 'device']),
  startedByName: z
    .string()
    .nullable()
    .describe('The member or routine; null if it no longer exists'),
});

export const deviceSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    zoneId: idSchema,
    serial: z.string(),
    topicPrefix: z.string(),
    name: z.string(),
    kind: deviceKindSchema,
    metrics: z.array(metricSchema),
    hasOutput: z.boolean(),
    isLifeSupport: z.boolean(),
    failSafe: failSafeSchema,
    heartbeatSec: z.int(),
    maxRunDurationMin: z.int().nullable(),
    isConfigConfirmed: z.boolean().describe('Whether the device has echoed its current settings'),
    status: z.enum(DEVICE_STATUSES).meta({ id: 'DeviceStatus' }),
    fault: z.string().nullable(),
    lastSeenAt: instantSchema.nullable(),
    outputState: z.enum(['on', 'off', 'estopped']).meta({ id: 'OutputState' }),
    run: runSchema.nullable().describe('Set while the output was last reported on'),
    emergencyStop: z.object({ at: instantSchema, isConfirmed: z.boolean() }).nullable(),
    lockout: z.object({ alertId: idSchema, alertTitle: z.string() }).nullable(),
    unconfirmedCommand: commandSchema
      .pick({
        id: true,
        action: true,
        durationMin: true,
        status: true,
        failure: true,
        sentAt: true,
      })
      .nullable()
      .describe('The newest command, while it awaits its ack or has not taken effect'),
    alertSeverity: alertSeveritySchema.nullable().describe('The most severe unresolved alert'),
    latestReadings: z.array(latestReadingSchema),
  })
  .meta({ id: 'Device' });

export type Device = z.infer<typeof deviceSchema>;

export const dashboardSchema = z
  .object({
    zones: z.array(
      z
        .object({
          id: idSchema,
          siteId: idSchema,
          name: z.string(),
          kind: z.enum(['room', 'field']),
          devices: z.array(deviceSchema),
        })
        .meta({ id: 'DashboardZone' }),
    ),
  })
  .meta({ id: 'Dashboard' });

export type Dashboard = z.infer<typeof dashboardSchema>;
