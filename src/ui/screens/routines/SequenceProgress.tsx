import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../app/connectivity';
import { describeSequencePhase, getSequenceFraction } from '../../../format/routines/status';
import type { Schemas } from '../../../protocol/types';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { StopRunButton } from './StopRunButton';

interface SequenceProgressProps {
  routineName: string;
  progress: Schemas['SequenceProgress'];
}

export function SequenceProgress({ routineName, progress }: SequenceProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow(5_000);
  const isOffline = useIsOffline();
  const percent = Math.round(getSequenceFraction(progress, nowMs) * 100);
  const stepLabel = t('routines.progress.step', {
    number: Math.max(0, progress.stepIndex) + 1,
    total: progress.stepCount,
  });
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text
          variant="bodyStrong"
          color={isOffline ? 'textSecondary' : 'accent'}
          style={styles.phase}
        >
          {isOffline
            ? t('routines.progress.lastKnown', { name: progress.deviceName })
            : describeSequencePhase(progress, nowMs)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {stepLabel}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={stepLabel}
        aria-valuenow={percent}
        style={styles.track}
      >
        {!isOffline && <View style={[styles.fill, { width: `${percent}%` }]} />}
      </View>
      <StopRunButton runId={progress.runId} routineName={routineName} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.sm, paddingBottom: spacing.md },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  phase: { flex: 1 },
  track: {
    height: 6,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.tileEdge,
  },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.outputOn },
}));
