import { lockOutputs } from '../commands/outputQueries.js';
import { applyOutputReports, type OutputReport } from '../commands/outputReports.js';
import { runTransaction, type Transaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import { findDeviceIdsBySerial, saveAppliedConfigVersions } from '../devices/deviceQueries.js';
import { interruptSequences } from '../routines/routineHooks.js';
import { applyFaultReports } from '../safety/deviceFaults.js';
import { recordHeartbeats } from '../safety/liveness.js';
import { parseControlMessage, type ControlMessage } from './controlMessage.js';
import type { ReceivedMessage } from './messageQueue.js';

type DeviceControlMessage = ControlMessage & { deviceId: string };

/** Stores a batch of `/status` and `/ack` messages. A repeated ack changes nothing. */
export async function processControlBatch(
  { database, clock, metrics }: Pick<Dependencies, 'database' | 'clock' | 'metrics'>,
  receivedMessages: ReceivedMessage[],
): Promise<void> {
  const deviceIdsBySerial = await findDeviceIdsBySerial(
    database,
    receivedMessages.map(({ serial }) => serial),
  );
  const messages = receivedMessages.flatMap((received): DeviceControlMessage | [] => {
    const deviceId = deviceIdsBySerial.get(received.serial);
    const message = parseControlMessage(received);
    if (deviceId && message) return { ...message, deviceId };
    metrics.droppedMessages.inc({ reason: deviceId ? 'invalid' : 'unclaimed_serial' });
    return [];
  });
  if (messages.length === 0) return;

  const deviceIds = [...new Set(messages.map(({ deviceId }) => deviceId))];
  await runTransaction(database, (transaction) =>
    applyMessages(transaction, { deviceIds, messages }, clock.now()),
  );
  // Separately, so that no device row is locked while this waits for a telemetry batch.
  await runTransaction(database, (transaction) =>
    recordHeartbeats(transaction, deviceIds, clock.now()),
  );
}

async function applyMessages(
  transaction: Transaction,
  { deviceIds, messages }: { deviceIds: string[]; messages: DeviceControlMessage[] },
  now: Date,
): Promise<void> {
  const statuses = messages.filter((message) => message.channel === 'status');
  const faultReports = statuses.flatMap(({ deviceId, fault }) =>
    fault === undefined ? [] : { deviceId, fault },
  );
  const configVersions = new Map(
    statuses.flatMap(({ deviceId, configVersion }) =>
      typeof configVersion === 'number' ? [[deviceId, configVersion]] : [],
    ),
  );
  const faultyIds = faultReports.flatMap(({ deviceId, fault }) => (fault === null ? [] : deviceId));
  if (faultyIds.length > 0) await interruptSequences(transaction, faultyIds, now);
  const outputs = await lockOutputs(transaction, deviceIds);
  await applyOutputReports(
    transaction,
    { outputs, reports: messages.flatMap(toOutputReports) },
    now,
  );
  await applyFaultReports(transaction, { outputs, reports: faultReports }, now);
  await saveAppliedConfigVersions(transaction, configVersions);
}

function toOutputReports(message: DeviceControlMessage): OutputReport[] {
  const { deviceId } = message;
  if (message.channel === 'ack')
    return [{ type: 'ack', deviceId, commandId: message.id, isOk: message.ok }];
  return message.state ? [{ type: 'state', deviceId, reportedState: message.state }] : [];
}
