import type { BackgroundTasks, ScheduledTask } from './tasks.js';

export const notificationSchedule: ScheduledTask[] = [];

export const notificationJobs: BackgroundTasks = {};
