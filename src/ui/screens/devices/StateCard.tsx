import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Device } from '../../../app/dashboard';
import { getRemainingMin, type DeviceState } from '../../../app/deviceState';
import { useSiteTime } from '../../../app/siteTime';
import { formatDeviceState, formatStateDetail } from '../../../format/deviceState';
import { getDeviceIcon } from '../../components/deviceIcons';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { ControlDevice } from '../../hooks/useDeviceControl';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../theme/theme';
import { EDGE_HEIGHT, radius, spacing } from '../../theme/tokens';
import { OutputSwitch, useHasSwitch } from './OutputSwitch';
import { useStateAppearance } from './stateAppearance';

interface StateCardProps {
  device: Device;
  state: DeviceState;
  onControl: ControlDevice;
}

function getRunProgress({ run }: Device, nowMs: number): number {
  if (!run?.endsAt) return 0;
  const startMs = Date.parse(run.startedAt);
  return Math.min(1, Math.max(0, (nowMs - startMs) / (Date.parse(run.endsAt) - startMs)));
}

export function StateCard({ device, state, onControl }: StateCardProps): ReactNode {
  const styles = useStyles();
  const { formatMoment } = useSiteTime();
  const nowMs = useNow(1_000);
  const hasSwitch = useHasSwitch(device);
  const appearance = useStateAppearance(device, state);
  const { problem } = appearance;
  const context = { state, remainingMin: getRemainingMin(device, nowMs), formatMoment };
  const stateText = formatDeviceState(device, context);
  const detail = formatStateDetail(device, context);

  return (
    <View
      testID="state-card"
      style={[
        styles.card,
        appearance.surfaceStyle,
        appearance.surface === 'neutral' && styles.neutral,
      ]}
    >
      <View style={styles.row}>
        <Icon
          name={problem?.icon ?? getDeviceIcon(device)}
          size={28}
          color={problem?.color ?? appearance.iconColor}
        />
        <View accessible aria-live="polite" style={styles.texts}>
          <Text
            variant={appearance.surface === 'unknown' ? 'headline' : 'value'}
            color={problem?.color ?? appearance.textColor}
          >
            {stateText}
          </Text>
          {detail ? (
            <Text variant="caption" color={appearance.secondaryColor}>
              {detail}
            </Text>
          ) : null}
        </View>
        {hasSwitch && (
          <OutputSwitch
            device={device}
            state={state}
            isOnOutputSurface={appearance.surface === 'on'}
            onControl={onControl}
          />
        )}
      </View>
      {state === 'timed_run' && (
        <ProgressBar
          label={stateText}
          fraction={getRunProgress(device, nowMs)}
          color="textOnOutput"
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 10, padding: spacing.md, marginBottom: EDGE_HEIGHT, borderRadius: radius.tile },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 48 },
  // The light theme's tile colour is too close to the background that this card lies on.
  neutral: { borderColor: colors.surface, backgroundColor: colors.surface },
  texts: { flex: 1 },
}));
