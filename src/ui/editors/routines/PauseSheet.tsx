import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutineContext } from '../../../app/routineContext';
import { useRoutineActions, type PauseDays } from '../../../app/routines';
import { formatDayAndTime } from '../../../format/routines/text';
import { DAY_MS } from '../../../format/time';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { ListCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import { useNow } from '../../hooks/useNow';

const PAUSE_DAY_COUNTS: PauseDays[] = [1, 2, 7];

export function PauseSheet(props: { routineId: string; onClose: () => void }): ReactNode {
  const { routineId, onClose } = props;
  const { t } = useTranslation();
  const context = useRoutineContext();
  const { showToast } = useToast();
  const nowMs = useNow(60_000);
  const { pauseRoutine } = useRoutineActions();
  const pause = useMutation({
    mutationFn: (days: PauseDays) => pauseRoutine(routineId, days),
    onSuccess: ({ pausedUntil }) => {
      onClose();
      if (pausedUntil)
        showToast(t('routines.pausedUntil', { time: formatDayAndTime(context, pausedUntil) }));
    },
  });
  return (
    <Sheet
      title={t('routines.editor.pause')}
      subtitle={t('routines.editor.pauseHint')}
      onClose={onClose}
    >
      <ListCard>
        {PAUSE_DAY_COUNTS.map((days) => (
          <ListRow
            key={days}
            title={t('routines.editor.pauseDays', { count: days })}
            subtitle={t('routines.editor.pauseEnd', {
              time: formatDayAndTime(context, nowMs + days * DAY_MS),
            })}
            isDisabled={pause.isPending}
            onPress={() => pause.mutate(days)}
          />
        ))}
      </ListCard>
      <ErrorText message={pause.isError ? getErrorMessage(pause.error) : undefined} />
    </Sheet>
  );
}
