import { t } from 'i18next';
import type { ActionOutcome } from '../../protocol/routineTypes';
import type { Schemas } from '../../protocol/types';
import { joinDetails } from '../details';
import { describeCommand } from './actions';
import type { RoutineContext } from './context';
import { type RowText } from './text';

type Outcome = Pick<ActionOutcome, 'status' | 'reason'>;

interface OutcomeRow extends RowText {
  status: ActionOutcome['status'];
  /** True for a valve of the sequence in the row above. */
  isStep?: boolean;
}

function describeReason({ reason }: Outcome, name: string | null): string | undefined {
  return reason
    ? t(`routines.reason.${reason}`, { name: name ?? t('routines.unnamedDevice') })
    : undefined;
}

function describeOutcome(outcome: Outcome, name: string | null): string {
  const status = t(`routines.outcome.${outcome.status}`);
  const reason = describeReason(outcome, name);
  return reason ? `${status}: ${reason}` : status;
}

function summarizeStep({ time }: RoutineContext, step: Schemas['SequenceStepOutcome']): OutcomeRow {
  const { startedAt, endsAt, deviceName, status } = step;
  return {
    status,
    isStep: true,
    title: describeCommand(deviceName, { ...step, action: 'on_for' }),
    subtitle: joinDetails(
      status === 'pending' ? t('routines.outcome.queued') : describeOutcome(step, deviceName),
      startedAt && endsAt && `${time.formatTime(startedAt)}–${time.formatTime(endsAt)}`,
    ),
  };
}

/** One row for the action, followed by one for each valve of a sequence that was attempted. */
export function summarizeOutcome(context: RoutineContext, outcome: ActionOutcome): OutcomeRow[] {
  const { status } = outcome;
  switch (outcome.type) {
    case 'command': {
      const title = describeCommand(outcome.deviceName, outcome);
      return [{ status, title, subtitle: describeOutcome(outcome, outcome.deviceName) }];
    }
    case 'notify': {
      const subtitle = joinDetails(describeOutcome(outcome, null), `“${outcome.message}”`);
      return [{ status, title: t('routines.types.notify.title'), subtitle }];
    }
    case 'sequence': {
      const title = joinDetails(
        t('routines.types.sequence.title'),
        outcome.pumpName && t('routines.action.pump', { name: outcome.pumpName }),
      );
      const steps = status === 'skipped' ? [] : outcome.steps;
      return [
        { status, title, subtitle: describeOutcome(outcome, outcome.reasonDeviceName) },
        ...steps.map((step) => summarizeStep(context, step)),
      ];
    }
  }
}

/** Why the action did not succeed, or undefined if it did. */
export function describeFailure(outcome: ActionOutcome): string | undefined {
  if (outcome.status === 'ok' || outcome.type === 'notify') return undefined;
  if (outcome.type === 'command') return describeReason(outcome, outcome.deviceName);
  const failedStep = outcome.steps.find(({ status }) => status !== 'ok');
  return (
    describeReason(outcome, outcome.reasonDeviceName) ??
    (failedStep && describeReason(failedStep, failedStep.deviceName))
  );
}
