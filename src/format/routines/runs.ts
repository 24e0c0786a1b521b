import { t } from 'i18next';
import type { RoutineRun } from '../../protocol/routineTypes';
import { describeObservation } from './conditions';
import type { RoutineContext } from './context';
import { describeFailure } from './outcomes';
import { capitalize, formatDayAndTime, type RowText } from './text';
import { describeTrigger } from './triggers';
import { describeForecastValue } from './weather';

export function getResultLabel({ result }: RoutineRun): string {
  return t(`routines.result.${result ?? 'running'}`);
}

/** Why the run was not simply carried out: "8 mm of rain due". Undefined if it was. */
export function describeRunReason(context: RoutineContext, run: RoutineRun): string | undefined {
  if (run.result === 'ok' || run.result === 'stopped' || run.result === null) return undefined;
  if (run.result === 'missed') return t('routines.reason.missed');
  if (run.skipReason === 'no_sun_event') return t('routines.reason.noSunEvent');
  const reasons =
    run.skipReason === 'condition'
      ? run.conditions
          .filter(({ isMet }) => !isMet)
          .map((check) => describeObservation(context, check))
      : run.actions.flatMap((outcome) => describeFailure(outcome) ?? []);
  const [reason, ...otherReasons] = new Set(reasons);
  return otherReasons.length > 0
    ? t('routines.reason.several', { reason, count: otherReasons.length })
    : reason;
}

/** "Ran today at 06:46" or "Skipped yesterday at 05:40: 8 mm of rain due". */
export function describeRun(context: RoutineContext, run: RoutineRun): string {
  const summary = `${getResultLabel(run)} ${formatDayAndTime(context, run.at)}`;
  const reason = describeRunReason(context, run);
  return reason ? `${summary}: ${reason}` : summary;
}

/** What started the run, with the value that its trigger saw. */
export function summarizeRunSource(context: RoutineContext, run: RoutineRun): RowText {
  if (!run.trigger) {
    const name = run.userName ?? t('routines.log.formerMember');
    return {
      title: t(run.source === 'test' ? 'routines.log.testedBy' : 'routines.log.runBy', { name }),
      subtitle: t('routines.log.conditionsIgnored'),
    };
  }
  const { definition, value, deviceName } = run.trigger;
  const title = describeTrigger(context, definition);
  if (value === null || definition.type === 'time' || definition.type === 'sun') return { title };
  const subtitle =
    definition.type === 'sensor'
      ? t('routines.observation.reading', {
          name: deviceName ?? t('routines.removedDevice'),
          value: context.metrics.formatReading(definition.metric, value),
        })
      : capitalize(describeForecastValue(context, definition, value));
  return { title, subtitle };
}
