import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../app/dashboard';
import type { DeviceState } from '../../../app/deviceState';
import { useSiteTime } from '../../../app/siteTime';
import { formatDeviceState, formatTileDetail } from '../../../format/deviceState';
import { getDeviceIcon } from '../../components/deviceIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ControlDevice } from '../../hooks/useDeviceControl';
import { radius, spacing } from '../../theme/tokens';
import { severityIcons } from '../alerts/alertPresentation';
import { OutputSwitch, useHasSwitch } from '../devices/OutputSwitch';
import { ReadingValue } from '../devices/ReadingValue';
import { useStateAppearance } from '../devices/stateAppearance';
import { ProblemLine } from './ProblemLine';
import { useTileReadings } from './useTileReadings';

interface DeviceTileProps {
  device: Device;
  state: DeviceState;
  remainingMin: number | null;
  onOpen: (device: Device) => void;
  onControl: ControlDevice;
}

export const DeviceTile = memo(function DeviceTile(props: DeviceTileProps): ReactNode {
  const { device, state, remainingMin, onOpen, onControl } = props;
  const { t } = useTranslation();
  const { formatMoment } = useSiteTime();
  const appearance = useStateAppearance(device, state);
  const { surface, textColor, secondaryColor, problem } = appearance;
  const hasSwitch = useHasSwitch(device);
  const { mainReading, texts } = useTileReadings(device, surface !== 'unknown');
  const context = { state, remainingMin, formatMoment };
  const stateText = formatDeviceState(device, context);
  const severity = device.alertSeverity === 'info' ? null : device.alertSeverity;
  const isAlertShown = severity !== null && !problem && surface !== 'unknown';
  const hasTrailingContent = hasSwitch || mainReading !== undefined;

  return (
    <View testID={`tile-${device.id}`} style={[styles.tile, appearance.surfaceStyle]}>
      <Touchable onPress={() => onOpen(device)} style={styles.target}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={textColor} numberOfLines={2}>
            {device.name}
          </Text>
          {problem ? (
            <ProblemLine {...problem} hasIcon={hasTrailingContent} text={stateText} />
          ) : (
            <Text variant="caption" color={secondaryColor}>
              {stateText}
            </Text>
          )}
          <Text variant="caption" color={secondaryColor} numberOfLines={2}>
            {formatTileDetail(device, context, texts) || '\u00a0'}
          </Text>
          {isAlertShown && (
            <ProblemLine
              hasIcon
              icon={severityIcons[severity]}
              color={surface === 'on' ? textColor : severity}
              text={t(`devices.alertSeverity.${severity}`)}
            />
          )}
        </View>
        <View style={styles.topRow}>
          <Icon name={getDeviceIcon(device)} size={26} color={appearance.iconColor} />
          <View style={styles.trailing}>
            {mainReading && (
              <ReadingValue
                isCompact
                reading={mainReading}
                color={mainReading.isStale ? secondaryColor : textColor}
              />
            )}
            {problem && !hasTrailingContent && (
              <Icon name={problem.icon} size={24} color={problem.color} />
            )}
          </View>
        </View>
      </Touchable>
      {hasSwitch && (
        <View style={styles.switch}>
          {/* The key cancels a press when a filter moves another device into this tile. */}
          <OutputSwitch
            key={device.id}
            device={device}
            state={state}
            isOnOutputSurface={surface === 'on'}
            onControl={onControl}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.tile },
  // Reversed, so that screen readers announce the name before the value above it.
  target: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: 11,
    paddingVertical: spacing.sm,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 32 },
  trailing: { flex: 1, alignItems: 'flex-end' },
  texts: { flexGrow: 1 },
  switch: { position: 'absolute', top: 0, right: 11 },
});
