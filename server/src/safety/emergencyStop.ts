import type { AlertReader } from '../alerts/alertText.js';
import type { CommandRequest } from '../commands/commandRules.js';
import { getIssuedCommands, issueCommands } from '../commands/issueCommands.js';
import { raiseLatchAlert } from '../commands/latchAlerts.js';
import { issueManualCommand } from '../commands/manualCommands.js';
import type { StoredCommand } from '../commands/outputState.js';
import type { Database, Transaction } from '../database/database.js';

export async function stopDevice(
  transaction: Transaction,
  { deviceId, userId, reader }: { deviceId: string; userId: string; reader: AlertReader },
  now: Date,
): Promise<StoredCommand> {
  const request: CommandRequest = { deviceId, action: 'estop', source: 'manual', userId };
  const { command, output } = await issueManualCommand(transaction, { request, reader }, now);
  if (output.state.latchedAt === null) {
    const details = {
      type: 'device_estop',
      deviceName: output.name,
      isAtDevice: false,
      isLifeSupportStopped: output.isLifeSupport,
    } as const;
    await raiseLatchAlert(
      transaction,
      { siteId: output.siteId, deviceIds: [deviceId], details, raisedBy: userId },
      now,
    );
  }
  return command;
}

/** Latches `deviceIds` in order, and raises one alert for all of them. */
export async function stopSite(
  transaction: Transaction,
  {
    site,
    deviceIds,
    userId,
  }: { site: { id: string; name: string }; deviceIds: string[]; userId: string },
  now: Date,
): Promise<StoredCommand[]> {
  const outcomes = await issueCommands(
    transaction,
    deviceIds.map((deviceId) => ({ deviceId, action: 'estop', source: 'manual', userId })),
    now,
  );
  const newlyLatched = outcomes.flatMap(({ type, output }) =>
    type === 'issued' && output.state.latchedAt === null ? output : [],
  );
  if (newlyLatched.length > 0) {
    const details = {
      type: 'site_estop',
      siteName: site.name,
      deviceCount: newlyLatched.length,
      isLifeSupportStopped: newlyLatched.some((output) => output.isLifeSupport),
    } as const;
    const latchedIds = newlyLatched.map(({ deviceId }) => deviceId);
    await raiseLatchAlert(
      transaction,
      { siteId: site.id, deviceIds: latchedIds, details, raisedBy: userId },
      now,
    );
  }
  return getIssuedCommands(outcomes);
}

/** Sends `clear_estop` to each latched device of the site. */
export async function clearSiteStop(
  transaction: Transaction,
  { siteId, userId }: { siteId: string; userId: string },
  now: Date,
): Promise<StoredCommand[]> {
  const deviceIds = await listOutputDeviceIds(transaction, { siteId, includeLifeSupport: true });
  const requests = deviceIds.map((deviceId): CommandRequest => ({
    deviceId,
    action: 'clear_estop',
    source: 'manual',
    userId,
  }));
  return getIssuedCommands(await issueCommands(transaction, requests, now));
}

/** In stopping order: valves last, so that no pump runs against a closed valve. */
export async function listOutputDeviceIds(
  database: Database,
  { siteId, includeLifeSupport }: { siteId: string; includeLifeSupport: boolean },
): Promise<string[]> {
  const devices = await database
    .selectFrom('devices')
    .select('id')
    .where('siteId', '=', siteId)
    .where('hasOutput', '=', true)
    .$if(!includeLifeSupport, (query) => query.where('isLifeSupport', '=', false))
    .orderBy((expression) => expression('kind', '=', 'valve'))
    .orderBy('sequenceNumber')
    .execute();
  return devices.map(({ id }) => id);
}
