import { sql } from 'kysely';
import { resolveAlerts } from '../alerts/raiseAlerts.js';
import type { Transaction } from '../database/database.js';
import { issueFailSafeStops } from './issueCommands.js';
import { raiseLatchAlert, resolveClearedLatchAlerts } from './latchAlerts.js';
import { getCommands, saveOutputStates, type DeviceOutput } from './outputQueries.js';
import { recordOutputPeriods, type OutputChange } from './outputPeriods.js';
import {
  applyAck,
  applyReportedState,
  type OutputState,
  type ReportedState,
  type StoredCommand,
} from './outputState.js';

export type OutputReport =
  | { type: 'ack'; deviceId: string; commandId: string; isOk: boolean }
  | { type: 'state'; deviceId: string; reportedState: ReportedState };

export function getOverrunCauseKey(deviceId: string): string {
  return `overrun:${deviceId}`;
}

/** Applies acks and reported states, in arrival order, to outputs that the caller has locked. */
export async function applyOutputReports(
  transaction: Transaction,
  { outputs, reports }: { outputs: Map<string, DeviceOutput>; reports: OutputReport[] },
  now: Date,
): Promise<void> {
  const ackedIds = reports.flatMap((report) => (report.type === 'ack' ? report.commandId : []));
  const ackedCommands = await getCommands(transaction, ackedIds);
  const answeredCommands = new Map<string, StoredCommand>();
  const states = new Map<string, OutputState>();

  for (const report of reports) {
    const output = outputs.get(report.deviceId);
    if (!output?.hasOutput) continue;
    const state = states.get(report.deviceId) ?? output.state;
    const newestCommand = answeredCommands.get(state.newestCommandId ?? '') ?? output.newestCommand;
    const isNewestAcked = newestCommand !== null && newestCommand.ackAt !== null;

    if (report.type === 'state') {
      const unackedCommand = isNewestAcked ? null : newestCommand;
      states.set(report.deviceId, applyReportedState(state, { ...report, unackedCommand }, now));
      continue;
    }
    const command = answeredCommands.get(report.commandId) ?? ackedCommands.get(report.commandId);
    if (command?.deviceId !== report.deviceId || command.ackAt !== null) continue;
    answeredCommands.set(
      command.id,
      report.isOk ? { ...command, ackAt: now } : { ...command, status: 'failed' },
    );
    if (report.isOk) states.set(report.deviceId, applyAck(state, { command, isNewestAcked }, now));
  }

  await saveAnswers(transaction, [...answeredCommands.values()]);
  await saveOutputStates(transaction, [...states.values()]);
  const changes = [...states].map(([deviceId, state]) => ({
    before: outputs.get(deviceId)!,
    after: state,
  }));
  await recordOutputPeriods(transaction, changes, now);
  await updateOutputAlerts(transaction, changes, now);
  await stopUnconfirmedOutputs(transaction, changes, now);
}

/** A device that never received its emergency stop may ack the clear and keep running. */
async function stopUnconfirmedOutputs(
  transaction: Transaction,
  changes: OutputChange[],
  now: Date,
): Promise<void> {
  const clearedChanges = changes.filter(
    ({ before: { state }, after }) =>
      state.isOn && state.latchedAt !== null && after.latchedAt === null,
  );
  await issueFailSafeStops(
    transaction,
    clearedChanges.map(({ after }) => after.deviceId),
    now,
  );
}

/** Only a `sent` command changes status: after a timeout, a late ack leaves it as `timeout`. */
async function saveAnswers(transaction: Transaction, commands: StoredCommand[]): Promise<void> {
  if (commands.length === 0) return;
  const answers = commands.map(({ id, ackAt }) => ({ id, ackAt }));
  await sql`
    UPDATE commands SET
      ack_at = "ackAt",
      status = CASE WHEN status <> 'sent' THEN status WHEN "ackAt" IS NULL THEN 'failed' ELSE 'acked' END,
      failure = CASE WHEN status = 'sent' AND "ackAt" IS NULL THEN 'rejected_by_device' ELSE failure END
    FROM json_to_recordset(${JSON.stringify(answers)}) AS answer(id uuid, "ackAt" timestamptz)
    WHERE commands.id = answer.id`.execute(transaction);
}

async function updateOutputAlerts(
  transaction: Transaction,
  changes: OutputChange[],
  now: Date,
): Promise<void> {
  const endedOverruns = changes.filter(
    ({ before, after }) => before.state.isOverrun && !after.isOverrun,
  );
  await resolveAlerts(
    transaction,
    endedOverruns.map(({ after }) => getOverrunCauseKey(after.deviceId)),
    now,
  );

  const clearedAlertIds = changes.flatMap(({ before, after }) =>
    after.latchAlertId === null ? (before.state.latchAlertId ?? []) : [],
  );
  await resolveClearedLatchAlerts(transaction, clearedAlertIds, now);

  const latchedAtDevice = changes.filter(
    ({ after }) => after.latchedAt !== null && after.latchAlertId === null,
  );
  for (const { before: output } of latchedAtDevice) {
    const details = {
      type: 'device_estop',
      deviceName: output.name,
      isAtDevice: true,
      isLifeSupportStopped: output.isLifeSupport,
    } as const;
    await raiseLatchAlert(
      transaction,
      { siteId: output.siteId, deviceIds: [output.deviceId], details },
      now,
    );
  }
}
