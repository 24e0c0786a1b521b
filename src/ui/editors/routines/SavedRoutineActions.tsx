import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { usePermissions } from '../../../app/currentSite';
import { useRoutineActions } from '../../../app/routines';
import type { Routine } from '../../../protocol/routineTypes';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/Toast';
import { createCopy } from './drafts';
import { PauseSheet } from './PauseSheet';

interface SavedRoutineActionsProps {
  routine: Routine;
  onDeleted: () => void;
}

/** The rows that act on the saved routine at once, whatever the draft holds. */
export function SavedRoutineActions({ routine, onDeleted }: SavedRoutineActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canControl } = usePermissions();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const { deleteRoutine } = useRoutineActions();
  const [openSheet, setOpenSheet] = useState<'pause' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, name } = routine;

  return (
    <>
      <ListCard>
        <ListRow
          icon="history"
          title={t('routines.log.title')}
          onPress={() => navigation.navigate('RoutineRuns', { routineId: id }, { pop: true })}
        />
        {canControl && routine.enabled && !routine.pausedUntil && (
          <ListRow
            icon="pause-circle-outline"
            title={t('routines.editor.pause')}
            isDisabled={isOffline}
            onPress={() => setOpenSheet('pause')}
          />
        )}
        {canControl && (
          <ListRow
            icon="content-copy"
            title={t('routines.editor.duplicate')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('RoutineEditor', { draft: createCopy(routine) }),
              )
            }
          />
        )}
      </ListCard>
      {canControl && (
        <ListCard>
          <ListRow
            tone="destructive"
            icon="trash-can-outline"
            title={t('routines.editor.delete')}
            isDisabled={isOffline}
            onPress={() => setOpenSheet('delete')}
          />
        </ListCard>
      )}
      {openSheet === 'pause' && <PauseSheet routineId={id} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('routines.editor.deleteTitle', { name })}
          message={t('routines.editor.deleteMessage')}
          confirmLabel={t('routines.editor.confirmDelete')}
          onConfirm={async () => {
            await deleteRoutine(id);
            showToast(t('routines.editor.deleted', { name }));
            onDeleted();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
