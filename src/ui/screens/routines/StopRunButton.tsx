import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { usePermissions } from '../../../app/currentSite';
import { useRoutineActions } from '../../../app/routines';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RoutineRun } from '../../../protocol/routineTypes';
import { ErrorText } from '../../components/ErrorText';
import { StopButton } from '../../components/StopButton';

export function isSequenceRunning(run: RoutineRun): boolean {
  return run.result === null && run.actions.some(({ type }) => type === 'sequence');
}

/** Ends a run's valve sequence in one tap. Renders nothing for a Viewer. */
export function StopRunButton(props: { runId: string; routineName?: string }): ReactNode {
  const { runId, routineName: name } = props;
  const { t } = useTranslation();
  const { canControl } = usePermissions();
  const isOffline = useIsOffline();
  const stop = useMutation({ mutationFn: useRoutineActions().stopRun });
  if (!canControl) return null;
  return (
    <>
      <ErrorText message={stop.isError ? getErrorMessage(stop.error) : undefined} />
      <StopButton
        icon="stop"
        label={t('routines.progress.stop')}
        accessibleLabel={name && t('routines.progress.stopRoutine', { name })}
        isBusy={stop.isPending}
        isDisabled={isOffline}
        onPress={() => stop.mutate(runId)}
      />
    </>
  );
}
