import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../app/connectivity';
import { describeSequencePhase, getSequenceFraction } from '../../../format/routines/status';
import type { Schemas } from '../../../protocol/types';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import { StopRunButton } from './StopRunButton';

interface SequenceProgressProps {
  routineName: string;
  progress: Schemas['SequenceProgress'];
}

export function SequenceProgress({ routineName, progress }: SequenceProgressProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow(5_000);
  const isOffline = useIsOffline();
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
      <ProgressBar
        label={stepLabel}
        fraction={isOffline ? 0 : getSequenceFraction(progress, nowMs)}
        color="accent"
      />
      <StopRunButton runId={progress.runId} routineName={routineName} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.md },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  phase: { flex: 1 },
});
