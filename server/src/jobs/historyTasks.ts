import { z } from 'zod';
import { deleteExpiredHistory, eraseReadings } from '../history/retention.js';
import { getRetentionCutoff } from '../history/timeRange.js';
import { idSchema } from '../http/schemas.js';
import { removeReadingsBefore } from '../readings/partitions.js';
import type { BackgroundTasks, ScheduledTask } from './tasks.js';

const RETENTION_INTERVAL_SEC = 3600;

const erasePayloadSchema = z.object({ deviceIds: z.array(idSchema) });

export const historySchedule: ScheduledTask[] = [
  {
    name: 'remove_expired_readings',
    intervalSec: RETENTION_INTERVAL_SEC,
    run: ({ reportDatabase }, { now }) =>
      removeReadingsBefore(reportDatabase, getRetentionCutoff(now)),
  },
  {
    name: 'delete_expired_history',
    intervalSec: RETENTION_INTERVAL_SEC,
    run: ({ reportDatabase }, { now }) =>
      deleteExpiredHistory(reportDatabase, getRetentionCutoff(now)),
  },
];

export const historyJobs: BackgroundTasks = {
  erase_readings: (payload, { reportDatabase }) =>
    eraseReadings(reportDatabase, erasePayloadSchema.parse(payload).deviceIds),
};
