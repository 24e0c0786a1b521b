import type { Transaction } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { issueFailSafeStops } from './issueCommands.js';
import { lockOutputs } from './outputQueries.js';

/**
 * Makes `deviceIds` the devices that each alert locks out while it is unresolved, and sends one
 * failsafe `off` to each device that is newly locked out.
 */
export async function setLockouts(
  transaction: Transaction,
  lockouts: { alertId: string; deviceIds: string[] }[],
  now: Date,
): Promise<void> {
  if (lockouts.length === 0) return;
  const outputs = await lockOutputs(
    transaction,
    lockouts.flatMap(({ deviceIds }) => deviceIds),
  );
  const previousRows = await transaction
    .deleteFrom('lockouts')
    .where(
      matchAny(
        'alertId',
        lockouts.map(({ alertId }) => alertId),
      ),
    )
    .returningAll()
    .execute();
  const rows = lockouts.flatMap(({ alertId, deviceIds }) =>
    [...new Set(deviceIds)]
      .filter((deviceId) => outputs.has(deviceId))
      .map((deviceId) => ({ alertId, deviceId })),
  );
  if (rows.length === 0) return;
  await transaction.insertInto('lockouts').values(rows).execute();

  const previousKeys = new Set(previousRows.map((row) => row.alertId + row.deviceId));
  const addedRows = rows.filter((row) => !previousKeys.has(row.alertId + row.deviceId));
  await issueFailSafeStops(
    transaction,
    addedRows.map(({ deviceId }) => deviceId),
    now,
  );
}
