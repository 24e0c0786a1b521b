import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveRunQuery } from '../../../app/routineRuns';
import { getResultLabel } from '../../../format/routines/runs';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RoutineRun } from '../../../protocol/routineTypes';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { OutcomeRows } from '../../screens/routines/OutcomeRows';
import { isSequenceRunning, StopRunButton } from '../../screens/routines/StopRunButton';

interface TestResultSheetProps {
  startedRun: RoutineRun;
  onClose: () => void;
}

export function TestResultSheet({ startedRun, onClose }: TestResultSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: run = startedRun, error } = useActiveRunQuery(startedRun);
  return (
    <Sheet
      title={t('routines.test.resultTitle')}
      subtitle={run.result ? getResultLabel(run) : t('routines.test.continues')}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={error ? getErrorMessage(error) : undefined} />
          {isSequenceRunning(run) && <StopRunButton runId={run.id} />}
          <Button variant="secondary" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Card aria-live="polite">
        <OutcomeRows outcomes={run.actions} />
      </Card>
      {isSequenceRunning(run) && !run.routineId && (
        <Notice message={t('routines.test.unsavedSequence')} />
      )}
    </Sheet>
  );
}
