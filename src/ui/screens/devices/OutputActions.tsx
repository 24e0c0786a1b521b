import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../app/dashboard';
import { canStart, isOffUncertain, type DeviceState } from '../../../app/deviceState';
import { useServices } from '../../../app/services';
import { formatDuration } from '../../../format/time';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import type { ControlDevice } from '../../hooks/useDeviceControl';
import { TimedRunSheet } from './TimedRunSheet';

const PRESET_DURATIONS_MIN = [10, 30, 60];

interface OutputActionsProps {
  device: Device;
  state: DeviceState;
  isRequestPending: boolean;
  onControl: ControlDevice;
}

/** The commands that the switch does not cover: timed runs, a precautionary off, and clearing. */
export function OutputActions(props: OutputActionsProps): ReactNode {
  const { device, state, isRequestPending, onControl } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDisabled = state === 'cached' || state === 'sending';

  function startTimedRun(durationMin: number): void {
    haptics.playToggle();
    onControl(device, { action: 'on_for', durationMin });
  }

  if (device.emergencyStop) {
    const command = device.unconfirmedCommand;
    return (
      <Button
        variant="secondary"
        icon="lock-open-variant"
        label={t('devices.clearStop')}
        isDisabled={isDisabled || isRequestPending}
        isBusy={command?.action === 'clear_estop' && command.status === 'sent'}
        onPress={() => onControl(device, { action: 'clear_estop' })}
      />
    );
  }

  return (
    <>
      {canStart(device) && (
        <View style={styles.chips}>
          <ChipRow>
            {PRESET_DURATIONS_MIN.map((durationMin, index) => (
              <Chip
                key={durationMin}
                icon={index === 0 ? 'timer-outline' : undefined}
                label={formatDuration(durationMin)}
                accessibleLabel={t('devices.timedRun.runFor', {
                  duration: formatDuration(durationMin),
                })}
                isDisabled={isDisabled}
                onPress={() => startTimedRun(durationMin)}
              />
            ))}
            <Chip
              label={t('devices.timedRun.other')}
              isDisabled={isDisabled}
              onPress={() => setIsSheetOpen(true)}
            />
          </ChipRow>
        </View>
      )}
      {isOffUncertain(device) && (
        <Button
          variant="secondary"
          icon="power"
          label={t('devices.switchOffAnyway')}
          isDisabled={isDisabled}
          onPress={() => onControl(device, { action: 'off' })}
        />
      )}
      {isSheetOpen && (
        <TimedRunSheet
          device={device}
          onStart={startTimedRun}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

// The chips' touch targets are taller than the chips.
const styles = StyleSheet.create({ chips: { marginVertical: -6 } });
