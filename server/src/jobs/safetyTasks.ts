import type { ScheduledTask } from './tasks.js';

export const safetySchedule: ScheduledTask[] = [];
