import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../app/dashboard';
import { ListCard } from '../../components/Card';
import { getDeviceIcon } from '../../components/deviceIcons';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { ProgressRing } from './ProgressRing';

export const FIRST_MESSAGE_TIMEOUT_SEC = 60;

type ConnectionPhase = 'waiting' | 'connected' | 'timeout';

const phaseAppearances = {
  waiting: { icon: 'progress-clock', color: 'accent' },
  connected: { icon: 'check-circle', color: 'ok' },
  timeout: { icon: 'alert', color: 'warning' },
} as const;

interface ConnectionProgressProps {
  device: Device;
  zoneName: string;
  phase: ConnectionPhase;
  remainingSec: number;
}

export function ConnectionProgress(props: ConnectionProgressProps): ReactNode {
  const { device, zoneName, phase, remainingSec } = props;
  const { t } = useTranslation();
  const { icon, color } = phaseAppearances[phase];
  return (
    <>
      <View style={[styles.summary, !device.hasOutput && styles.spacious]}>
        <ProgressRing
          size={device.hasOutput ? 128 : 164}
          progress={phase === 'waiting' ? 1 - remainingSec / FIRST_MESSAGE_TIMEOUT_SEC : 1}
          color={color}
          icon={getDeviceIcon(device)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="headline"
          align="center"
          style={styles.title}
        >
          {t(`devices.add.${phase}.title`, { name: device.name })}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`devices.add.${phase}.message`)}
        </Text>
      </View>
      <ListCard>
        <ListRow
          icon="check-circle"
          iconColor="ok"
          title={t('devices.add.serialRecognised')}
          subtitle={device.serial}
        />
        <ListRow
          icon="check-circle"
          iconColor="ok"
          title={t('devices.add.addedToZone', { zoneName })}
        />
        <ListRow
          icon={icon}
          iconColor={color}
          title={t('devices.add.firstMessage')}
          subtitle={t(`devices.add.${phase}.status`, { seconds: remainingSec })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.md },
  spacious: { gap: spacing.md, paddingTop: 40, paddingBottom: spacing.lg },
  title: { marginTop: spacing.sm },
});
