import type { BackgroundTasks, ScheduledTask } from './tasks.js';

export const historySchedule: ScheduledTask[] = [];

export const historyJobs: BackgroundTasks = {};
