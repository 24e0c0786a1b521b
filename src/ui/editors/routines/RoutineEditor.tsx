import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../app/connectivity';
import { usePermissions } from '../../../app/currentSite';
import { useRoutineActions } from '../../../app/routines';
import type { Routine, RoutineDraft } from '../../../protocol/routineTypes';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useForm, type Form } from '../../hooks/useForm';
import { draftSchema } from './drafts';
import { DraftSections } from './DraftSections';
import { SavedRoutineActions } from './SavedRoutineActions';
import { RenameSheet } from './sheets/RenameSheet';
import { StatusNotice } from './StatusNotice';
import { TestSheet } from './TestSheet';

function RoutineFooter(props: { form: Form<RoutineDraft>; onTest: () => void }): ReactNode {
  const { form, onTest } = props;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasRowError = ['trigger', 'conditions', 'actions'].some((path) => form.getError(path));
  const rowMessage = hasRowError ? t('routines.editor.checkRows') : undefined;
  return (
    <>
      <ErrorText message={form.formError ?? form.getError('name') ?? rowMessage} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="play"
          label={t('routines.test.open')}
          isDisabled={isOffline || form.values.actions.length === 0}
          onPress={onTest}
        />
        <Button
          label={t('common.save')}
          isBusy={form.isSubmitting}
          isDisabled={isOffline}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}

interface RoutineEditorProps {
  initialDraft: RoutineDraft;
  /** Undefined until the routine has been saved. */
  routine?: Routine;
}

export function RoutineEditor({ initialDraft, routine }: RoutineEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canControl } = usePermissions();
  const { showToast } = useToast();
  const { createRoutine, updateRoutine } = useRoutineActions();
  const [openSheet, setOpenSheet] = useState<'rename' | 'test' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const form = useForm({
    initialValues: initialDraft,
    validationSchema: draftSchema,
    onSubmit: saveDraft,
  });
  const { discardSheet, allowLeaving } = useDiscardPrompt(form.dirty);

  function returnToList(): void {
    allowLeaving();
    navigation.navigate('Tabs', { screen: 'Automations' }, { pop: true });
  }

  async function saveDraft(draft: RoutineDraft): Promise<void> {
    const definition = { ...draft, trigger: draft.trigger! };
    const { name, enabled } = await (routine
      ? updateRoutine(routine.id, definition)
      : createRoutine(definition));
    showToast(t(enabled ? 'routines.editor.saved' : 'routines.editor.savedWhileOff', { name }));
    returnToList();
  }

  return (
    <Screen
      title={form.values.name}
      subtitle={t(routine ? 'routines.editor.subtitle' : 'routines.editor.newSubtitle')}
      actions={
        canControl && (
          <IconButton
            icon="pencil-outline"
            label={t('routines.editor.rename')}
            onPress={() => setOpenSheet('rename')}
          />
        )
      }
      footer={canControl && <RoutineFooter form={form} onTest={() => setOpenSheet('test')} />}
    >
      {!canControl && <Notice icon="eye-outline" message={t('routines.editor.readOnly')} />}
      {routine && <StatusNotice routine={routine} />}
      <DraftSections
        form={form}
        isInactive={routine ? !routine.enabled || routine.pausedUntil !== null : false}
      />
      {routine && <SavedRoutineActions routine={routine} onDeleted={returnToList} />}
      {openSheet === 'rename' && (
        <RenameSheet
          name={form.values.name}
          onDone={(name) => void form.setFieldValue('name', name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'test' && (
        <TestSheet draft={form.values} routineId={routine?.id} onClose={closeSheet} />
      )}
      {discardSheet}
    </Screen>
  );
}
