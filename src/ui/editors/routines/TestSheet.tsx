import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutineContext } from '../../../app/routineContext';
import { useConditionCheckQuery, useTestRunMutation } from '../../../app/routineDrafts';
import { describeObservation } from '../../../format/routines/conditions';
import { capitalize } from '../../../format/routines/text';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Condition, RoutineDraft } from '../../../protocol/routineTypes';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/SubmitButton';
import { ActionList } from './ActionList';
import { TestResultSheet } from './TestResultSheet';

function ConditionVerdict({ conditions }: { conditions: Condition[] }): ReactNode {
  const { t } = useTranslation();
  const context = useRoutineContext();
  const { data, isError } = useConditionCheckQuery(conditions);
  if (!data) {
    return <Notice message={t(isError ? 'routines.test.checkFailed' : 'routines.test.checking')} />;
  }
  if (!data.wouldSkip) return <Notice tone="ok" message={t('routines.test.wouldRun')} />;
  const reasons = data.conditions
    .filter(({ isMet }) => !isMet)
    .map((check) => describeObservation(context, check));
  return (
    <Notice
      tone="warning"
      title={t('routines.test.wouldSkip')}
      message={t('routines.test.wouldSkipReason', { reasons: capitalize(reasons.join(', ')) })}
    />
  );
}

interface TestSheetProps {
  draft: RoutineDraft;
  routineId: string | undefined;
  onClose: () => void;
}

/** Confirms a test of the draft's actions, then follows the run. */
export function TestSheet({ draft, routineId, onClose }: TestSheetProps): ReactNode {
  const { t } = useTranslation();
  const testRun = useTestRunMutation(routineId);
  if (testRun.data) return <TestResultSheet startedRun={testRun.data} onClose={onClose} />;
  const form = {
    submit: () => testRun.mutate(draft),
    isSubmitting: testRun.isPending,
    formError: testRun.isError ? getErrorMessage(testRun.error) : undefined,
  };
  return (
    <Sheet
      title={t('routines.test.title')}
      subtitle={t('routines.test.message')}
      onClose={onClose}
      footer={<SubmitButton label={t('routines.test.confirm')} form={form} />}
    >
      <ActionList actions={draft.actions} />
      {draft.conditions.length > 0 && <ConditionVerdict conditions={draft.conditions} />}
    </Sheet>
  );
}
