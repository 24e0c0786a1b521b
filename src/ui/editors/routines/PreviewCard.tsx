import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoutineContext } from '../../../app/routineContext';
import { usePreviewQuery } from '../../../app/routineDrafts';
import { capitalize, formatDayAndTime } from '../../../format/routines/text';
import { isClockTrigger } from '../../../format/routines/triggers';
import type { Trigger } from '../../../protocol/routineTypes';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { DetailRow } from '../../screens/routines/DetailRow';
import { NEXT_RUN_ICON } from '../../screens/routines/statusIcons';
import { ReplayChart } from './ReplayChart';

interface PreviewProps {
  trigger: Trigger;
  cooldownMin: number;
  /** True for a routine that is paused or switched off, whose next runs will not happen. */
  isInactive: boolean;
}

function NextRunsCard({
  nextRuns,
  isInactive,
}: {
  nextRuns: string[];
  isInactive: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const context = useRoutineContext();
  const note = nextRuns.length > 0 ? context.time.timeZoneNote : t('routines.preview.noNextRuns');
  return (
    <Card>
      <Text variant="bodyStrong">
        {t(isInactive ? 'routines.preview.inactiveRuns' : 'routines.preview.nextRuns')}
      </Text>
      {nextRuns.map((at) => (
        <DetailRow
          key={at}
          icon={NEXT_RUN_ICON}
          title={capitalize(formatDayAndTime(context, at))}
        />
      ))}
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

function LoadedPreview({ trigger, cooldownMin, isInactive }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { data, isError, refetch } = usePreviewQuery(trigger, cooldownMin);
  if (!data) {
    const retry = { label: t('common.tryAgain'), onPress: () => void refetch() };
    return isError ? (
      <Notice message={t('routines.preview.failed')} action={retry} />
    ) : (
      <Skeleton cardCount={1} cardHeight={130} />
    );
  }
  const { replay, nextRuns } = data;
  if (!replay || trigger.type !== 'sensor')
    return <NextRunsCard nextRuns={nextRuns} isInactive={isInactive} />;
  if (replay.points.length === 0) {
    return <Notice icon="chart-line" message={t('routines.preview.noReadings')} />;
  }
  return (
    <Card>
      <Text variant="bodyStrong">
        {t('routines.preview.firings', { count: replay.firingCount })}
      </Text>
      <ReplayChart trigger={trigger} replay={replay} />
    </Card>
  );
}

/** Last week replayed for a sensor trigger, or the next runs of a time or sun trigger. */
export function PreviewCard(props: PreviewProps): ReactNode {
  const { trigger } = props;
  const { devicesById } = useRoutineContext();
  const hasPreview =
    trigger.type === 'sensor' ? devicesById.has(trigger.deviceId) : isClockTrigger(trigger);
  return hasPreview ? <LoadedPreview {...props} /> : null;
}
