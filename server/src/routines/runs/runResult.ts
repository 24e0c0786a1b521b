import type { RunResult } from '../../database/schema.generated.js';
import type { ActionRecord, Outcome } from '../schemas/run.js';
import type { StoredRun } from './runState.js';

interface NamedOutcome extends Outcome {
  deviceName: string | null;
}

/** The outcome of each action, and of each step of a sequence. */
export function listOutcomes(actions: ActionRecord[]): NamedOutcome[] {
  return actions.flatMap((action): NamedOutcome[] => {
    if (action.type === 'notify') return [{ ...action, deviceName: null }];
    if (action.type === 'command') return [action];
    return [{ ...action, deviceName: action.reasonDeviceName }, ...action.steps];
  });
}

/** Every action of the run is finished. */
export function getRunResult({
  actions,
  cancellation,
}: Pick<StoredRun, 'actions' | 'cancellation'>): RunResult {
  if (cancellation === 'missed') return 'missed';
  const outcomes = listOutcomes(actions);
  const isStopIncomplete =
    actions.some((action) => action.type === 'command' && action.status === 'failed') ||
    outcomes.some(({ reason }) => reason === 'stop_unconfirmed');
  if (cancellation === 'stopped' && !isStopIncomplete) return 'stopped';

  const deviceActions = actions.filter(({ type }) => type !== 'notify');
  if (deviceActions.length > 0 && deviceActions.every(({ status }) => status === 'blocked')) {
    return 'blocked';
  }
  if (actions.every(({ status }) => status === 'ok')) return 'ok';
  const isPartial = outcomes.some(
    ({ status, reason }) => status === 'ok' || status === 'partial' || reason === 'offline',
  );
  return isPartial ? 'partial' : 'failed';
}
