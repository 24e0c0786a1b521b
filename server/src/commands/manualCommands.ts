import { getAlert } from '../alerts/alertQueries.js';
import type { AlertReader } from '../alerts/alertText.js';
import type { Transaction } from '../database/database.js';
import { Problem, type ProblemCode } from '../http/problem.js';
import type { CommandRequest, RefusalReason } from './commandRules.js';
import { issueCommand, type CommandOutcome } from './issueCommands.js';
import { lockOutputs } from './outputQueries.js';
import type { StoredCommand } from './outputState.js';

const REFUSAL_PROBLEMS: Partial<Record<RefusalReason, ProblemCode>> = {
  device_removed: 'not_found',
  no_output: 'device_has_no_output',
  estopped: 'device_estopped',
  not_estopped: 'device_not_estopped',
  locked_out: 'device_locked_out',
  offline: 'device_offline',
};

/** Locks the device, and returns the command that an earlier request with the same key stored. */
export async function findRepeatedCommand(
  transaction: Transaction,
  request: CommandRequest,
): Promise<StoredCommand | undefined> {
  if (request.idempotencyKey === undefined) return undefined;
  await lockOutputs(transaction, [request.deviceId]);
  const command = await transaction
    .selectFrom('commands')
    .selectAll()
    .where('deviceId', '=', request.deviceId)
    .where('idempotencyKey', '=', request.idempotencyKey)
    .executeTakeFirst();
  if (
    command &&
    (command.action !== request.action || command.durationMin !== (request.durationMin ?? null))
  ) {
    throw new Problem('idempotency_key_reused');
  }
  return command;
}

/** Issues a person's command, or throws the problem that says why it is refused. */
export async function issueManualCommand(
  transaction: Transaction,
  { request, reader }: { request: CommandRequest; reader: AlertReader },
  now: Date,
): Promise<Extract<CommandOutcome, { type: 'issued' }>> {
  const outcome = await issueCommand(transaction, request, now);
  if (outcome.type === 'issued') return outcome;

  const alertId = outcome.reason === 'locked_out' ? outcome.output?.lockoutAlertId : null;
  if (!alertId) throw new Problem(REFUSAL_PROBLEMS[outcome.reason] ?? 'internal_error');
  const { title } = await getAlert(transaction, alertId, reader);
  throw new Problem('device_locked_out', {
    detail: `The device is locked out by alert ${alertId}: ${title}`,
    params: { alertId, alertTitle: title },
  });
}
