import { t } from 'i18next';
import type { RoutineDefinition } from '../../protocol/routineTypes';
import { describeAction } from './actions';
import { describeCondition } from './conditions';
import type { RoutineContext } from './context';
import { describeTrigger } from './triggers';

/** "30 min before sunrise, unless rain is due: 3 valves in turn" */
export function describeRoutine(
  context: RoutineContext,
  { trigger, conditions, actions }: Pick<RoutineDefinition, 'trigger' | 'conditions' | 'actions'>,
): string {
  const cause = [
    describeTrigger(context, trigger),
    ...conditions.map((condition) => describeCondition(context, condition)),
  ];
  const effect = actions.map((action) => describeAction(context, action));
  return `${cause.join(', ')}: ${effect.join(', ') || t('routines.action.none')}`;
}
