/* eslint-disable */
import type { Transaction } from '../database/database.js';

export async function resolveAcknowledgedDryRunAlert(
  transaction: Transaction,
  alertId: string,
  now: Date,
): Promise<void> {}

/** Called after the device moved to another zone. */
export async function removeCrossZoneTargets(
  transaction: Transaction,
  deviceId: string,
  now: Date,
): Promise<void> {}
