import type { BackgroundTasks, ScheduledTask } from './tasks.js';

export const accountSchedule: ScheduledTask[] = [];

export const accountJobs: BackgroundTasks = {};
