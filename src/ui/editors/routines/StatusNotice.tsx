import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { usePermissions } from '../../../app/currentSite';
import { useRoutineContext } from '../../../app/routineContext';
import { useRoutineActions } from '../../../app/routines';
import { getRoutineStatus } from '../../../format/routines/status';
import type { Routine } from '../../../protocol/routineTypes';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';

/** Says that the saved routine is paused, or why it was switched off. */
export function StatusNotice({ routine }: { routine: Routine }): ReactNode {
  const { t } = useTranslation();
  const { canControl } = usePermissions();
  const isOffline = useIsOffline();
  const { showError } = useToast();
  const { resumeRoutine } = useRoutineActions();
  const resume = useMutation({ mutationFn: resumeRoutine, onError: (error) => showError(error) });
  const status = getRoutineStatus(useRoutineContext(), routine);

  if (status?.type === 'broken') return <Notice tone="warning" message={status.text} />;
  if (status?.type !== 'paused') return null;
  const action = { label: t('routines.editor.resume'), onPress: () => resume.mutate(routine.id) };
  return (
    <Notice
      icon="pause-circle"
      message={status.text}
      action={canControl && !isOffline ? action : undefined}
    />
  );
}
