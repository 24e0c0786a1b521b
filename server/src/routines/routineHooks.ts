/* eslint-disable */
import type { Transaction } from '../database/database.js';

/** Called before a manual command, an emergency stop or a removal, so that a sequence's pump stops first. */
export async function interruptSequences(
  transaction: Transaction,
  deviceIds: string[],
  now: Date,
): Promise<void> {}

/** Called before the devices' rows are deleted. */
export async function detachDevicesFromRoutines(
  transaction: Transaction,
  deviceIds: string[],
  now: Date,
): Promise<void> {}

/** Called after the site's time zone or location changed. */
export async function rescheduleSiteRoutines(
  transaction: Transaction,
  siteId: string,
  now: Date,
): Promise<void> {}

/** Called once per telemetry batch with the readings that are not backfill, in arrival order. */
export async function evaluateSensorTriggers(
  transaction: Transaction,
  readings: { deviceId: string; metric: string; value: number; at: Date; heartbeatSec: number }[],
  now: Date,
): Promise<void> {}
