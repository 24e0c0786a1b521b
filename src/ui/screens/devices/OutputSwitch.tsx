import type { ReactNode } from 'react';
import { usePermissions } from '../../../app/currentSite';
import type { Device } from '../../../app/dashboard';
import { canStart, hasUnconfirmedStart, type DeviceState } from '../../../app/deviceState';
import { Switch } from '../../components/Switch';
import type { ControlDevice } from '../../hooks/useDeviceControl';

interface OutputSwitchProps {
  device: Device;
  state: DeviceState;
  isOnOutputSurface: boolean;
  onControl: ControlDevice;
}

/** An output that is on keeps its switch through a lockout, so that it can be switched off. */
export function useHasSwitch(device: Device): boolean {
  const { canControl } = usePermissions();
  const isBlocked =
    device.emergencyStop !== null || (device.lockout !== null && device.outputState !== 'on');
  return canControl && device.hasOutput && !isBlocked;
}

/** Shows the confirmed output state. While a start awaits its ack, a press sends `off`. */
export function OutputSwitch(props: OutputSwitchProps): ReactNode {
  const { device, state, isOnOutputSurface, onControl } = props;
  const isOn = device.outputState === 'on';
  const isStartPending = hasUnconfirmedStart(device, 'sent');
  const action = isOn || isStartPending ? 'off' : 'on';
  return (
    <Switch
      label={device.name}
      isOn={isOn}
      isBusy={state === 'sending'}
      isInterruptible={isStartPending}
      isDisabled={state === 'cached' || (action === 'on' && !canStart(device))}
      isOnOutputSurface={isOnOutputSurface}
      onChange={() => onControl(device, { action })}
    />
  );
}
