import type { AlertRequest } from '../../alerts/raiseAlerts.js';
import type { RunResult } from '../../database/schema.generated.js';
import type { OutcomeReason } from '../schemas/run.js';
import { listOutcomes } from './runResult.js';
import type { StoredRun } from './runState.js';

const MAX_SENTENCE_COUNT = 3;

const TITLE_ENDINGS: Partial<Record<RunResult, string>> = {
  partial: 'only partly ran',
  failed: 'failed',
  missed: 'was missed',
};

/** What follows a device's name. Reasons without an entry are no problem of a device. */
const REASON_PHRASES: Partial<Record<OutcomeReason, string>> = {
  offline: 'was offline',
  fault: 'reported a fault',
  estopped: 'is emergency stopped',
  locked_out: 'is locked out by a critical alert',
  device_removed: 'was removed',
  timeout: 'did not answer',
  rejected_by_device: 'refused the command',
  cancelled_by_stop: 'was stopped before it started',
  broker_unavailable: 'could not be reached from the server',
  already_running: 'was already running',
  in_sequence: 'was in use by a valve sequence',
  switched_off: 'switched off early',
  interrupted: 'was switched by something else',
  stop_unconfirmed: 'did not confirm that it stopped',
  max_run_too_short: 'has too short a longest run',
};

export function createNotification(run: StoredRun, message: string): AlertRequest {
  return {
    ...getAlertFields(run),
    severity: 'info',
    details: { type: 'routine_notification', routineName: run.routineName, message },
  };
}

/** Null when `result` needs no attention, or when the person who pressed Test sees it at once. */
export function createFailureAlert(run: StoredRun, result: RunResult): AlertRequest | null {
  const titleEnding = TITLE_ENDINGS[result];
  const isShortTest = run.source === 'test' && run.actions.every(({ type }) => type !== 'sequence');
  if (!titleEnding || isShortTest) return null;

  const sentences = listOutcomes(run.actions).flatMap(({ deviceName, reason }) => {
    const phrase = reason && REASON_PHRASES[reason];
    return deviceName && phrase ? `${deviceName} ${phrase}.` : [];
  });
  if (result === 'missed') {
    sentences.unshift('The server was down when it was due, so nothing was started late.');
  }
  return {
    ...getAlertFields(run),
    severity: 'warning',
    details: {
      type: 'routine_failed',
      title: `“${run.routineName}” ${titleEnding}`,
      message:
        [...new Set(sentences)].slice(0, MAX_SENTENCE_COUNT).join(' ') ||
        'Its run log shows what happened.',
    },
  };
}

function getAlertFields({
  id,
  siteId,
  routineId,
}: StoredRun): Omit<AlertRequest, 'severity' | 'details'> {
  return { siteId, routineId: routineId ?? undefined, causeKey: `run:${id}`, isResolved: true };
}
