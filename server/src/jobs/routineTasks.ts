import type { ScheduledTask } from './tasks.js';

export const routineSchedule: ScheduledTask[] = [];

export const runSchedule: ScheduledTask[] = [];
