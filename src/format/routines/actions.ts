import { t } from 'i18next';
import type { Action, ActionOf } from '../../protocol/routineTypes';
import { joinDetails } from '../details';
import { formatDuration } from '../time';
import { getDeviceName, type RoutineContext } from './context';
import { type RowText } from './text';

/** "North Pump on for 20 min" */
export function describeCommand(
  name: string,
  command: { action: ActionOf<'command'>['action']; durationMin?: number | null },
): string {
  const duration = formatDuration(command.durationMin ?? 0);
  return t(`routines.action.${command.action}`, { name, duration });
}

/** A clause of a routine's sentence. */
export function describeAction(context: RoutineContext, action: Action): string {
  switch (action.type) {
    case 'command':
      return describeCommand(getDeviceName(context, action.deviceId), action);
    case 'notify':
      return t('routines.action.notify');
    case 'sequence': {
      const [firstStep] = action.steps;
      return firstStep && action.steps.length === 1
        ? describeCommand(getDeviceName(context, firstStep.deviceId), {
            ...firstStep,
            action: 'on_for',
          })
        : t('routines.action.sequence', { count: action.steps.length });
    }
  }
}

/** Names every device that the action switches, so that it also serves as a confirmation. */
export function summarizeAction(context: RoutineContext, action: Action): RowText {
  switch (action.type) {
    case 'command':
      return {
        title: describeAction(context, action),
        subtitle: joinDetails(
          context.devicesById.get(action.deviceId)?.zoneName,
          action.action === 'on' && t('routines.action.staysOn'),
        ),
      };
    case 'notify':
      return { title: t('routines.types.notify.title'), subtitle: `“${action.message}”` };
    case 'sequence': {
      const { steps, pumpDeviceId } = action;
      const totalMin = steps.reduce((sum, step) => sum + step.durationMin, 0);
      const isSingleStep = steps.length === 1;
      return {
        title: describeAction(context, action),
        subtitle: joinDetails(
          !isSingleStep && steps.map((step) => getDeviceName(context, step.deviceId)).join(', '),
          pumpDeviceId && t('routines.action.pump', { name: getDeviceName(context, pumpDeviceId) }),
          !isSingleStep && t('routines.action.total', { duration: formatDuration(totalMin) }),
        ),
      };
    }
  }
}

/** A consequence of `command` that the user may not expect, or undefined. */
export function describeCommandRisk(
  context: RoutineContext,
  command: ActionOf<'command'>,
): string | undefined {
  const device = context.devicesById.get(command.deviceId);
  if (!device) return undefined;
  const { name, isLifeSupport, maxRunDurationMin } = device;
  if (command.action !== 'on') {
    return isLifeSupport ? t('routines.action.lifeSupportRisk', { name }) : undefined;
  }
  return maxRunDurationMin
    ? t('routines.action.maxRunRisk', { name, duration: formatDuration(maxRunDurationMin) })
    : t('routines.action.staysOnRisk', { name });
}
