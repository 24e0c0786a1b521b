import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { addSeconds } from '../clock.js';
import type { Transaction } from '../database/database.js';
import { findRefusalReason, type CommandRequest, type RefusalReason } from './commandRules.js';
import { cancelUnpublishedStarts, enqueueCommands } from './outbox.js';
import { lockOutputs, saveOutputStates, type DeviceOutput } from './outputQueries.js';
import { applyIssuedCommand, isStopAction, type StoredCommand } from './outputState.js';

export const COMMAND_TIMEOUT_SEC = 15;

/** `output` is the device as it was before the command. */
export type CommandOutcome =
  | { type: 'issued'; command: StoredCommand; output: DeviceOutput }
  | { type: 'refused'; reason: RefusalReason; output: DeviceOutput | undefined };

/**
 * Every command passes through here. It locks the devices, checks latches and lockouts, and stores
 * the commands, which are published in request order once the transaction commits.
 * Takes at most one request per device, and returns one outcome per request.
 */
export async function issueCommands(
  transaction: Transaction,
  requests: CommandRequest[],
  now: Date,
): Promise<CommandOutcome[]> {
  const deviceIds = requests.map((request) => request.deviceId);
  if (new Set(deviceIds).size < deviceIds.length) {
    throw new Error(`requests must name each device once, but name ${deviceIds.join(', ')}`);
  }
  const outputs = await lockOutputs(transaction, deviceIds);
  const outcomes: CommandOutcome[] = [];
  const accepted: { request: CommandRequest; output: DeviceOutput; index: number }[] = [];
  for (const [index, request] of requests.entries()) {
    const output = outputs.get(request.deviceId);
    const reason = output ? findRefusalReason(output, request, now) : 'device_removed';
    if (reason) outcomes[index] = { type: 'refused', reason, output };
    else if (output) accepted.push({ request, output, index });
  }
  if (accepted.length === 0) return outcomes;

  const commands = await insertCommands(transaction, accepted, now);
  const issued = accepted.map(({ output, index }) => {
    const outcome = { type: 'issued' as const, command: commands.get(output.deviceId)!, output };
    outcomes[index] = outcome;
    return outcome;
  });
  const stopped = issued.filter(({ command }) => isStopAction(command.action));
  await cancelUnpublishedStarts(
    transaction,
    stopped.map(({ output }) => output.serial),
  );
  await saveOutputStates(
    transaction,
    issued.map(({ output, command }) => applyIssuedCommand(output.state, command)),
  );
  await enqueueCommands(
    transaction,
    issued.map(({ output, command }) => ({ serial: output.serial, command })),
  );
  return outcomes;
}

export async function issueCommand(
  transaction: Transaction,
  request: CommandRequest,
  now: Date,
): Promise<CommandOutcome> {
  const [outcome] = await issueCommands(transaction, [request], now);
  return outcome!;
}

/** Sends one failsafe `off` to each device, in the order of first mention. */
export async function issueFailSafeStops(
  transaction: Transaction,
  deviceIds: string[],
  now: Date,
): Promise<void> {
  await issueCommands(
    transaction,
    [...new Set(deviceIds)].map((deviceId) => ({ deviceId, action: 'off', source: 'failsafe' })),
    now,
  );
}

export function getIssuedCommands(outcomes: CommandOutcome[]): StoredCommand[] {
  return outcomes.flatMap((outcome) => (outcome.type === 'issued' ? outcome.command : []));
}

/** Returns the stored commands keyed by device id. */
async function insertCommands(
  transaction: Transaction,
  accepted: { request: CommandRequest; output: DeviceOutput }[],
  now: Date,
): Promise<Map<string, StoredCommand>> {
  const records = accepted.map(({ request, output }) => ({
    ...request,
    id: randomUUID(),
    siteId: output.siteId,
  }));
  const { rows } = await sql<StoredCommand>`
    INSERT INTO commands (
      id, site_id, device_id, action, duration_min, source, user_id, routine_id, idempotency_key,
      status, sent_at, deadline_at
    )
    SELECT request.*, 'sent', ${now}, ${addSeconds(now, COMMAND_TIMEOUT_SEC)}
    FROM json_to_recordset(${JSON.stringify(records)}) AS request(
      id uuid, "siteId" uuid, "deviceId" uuid, action command_action, "durationMin" integer,
      source command_source, "userId" uuid, "routineId" uuid, "idempotencyKey" text
    )
    RETURNING *`.execute(transaction);
  return new Map(rows.map((command) => [command.deviceId, command]));
}
