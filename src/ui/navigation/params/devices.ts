import type { ClaimableDevice } from '../../../app/devices';
import type { Threshold } from '../../../app/thresholds';

export type DeviceParamList = {
  DeviceDetail: { deviceId: string };
  EditDevice: { deviceId: string };
  FailSafe: { deviceId: string };
  Thresholds: { deviceId: string };
  /** `threshold` is a snapshot, so that polling cannot change it under the draft. */
  ThresholdEditor: { deviceId: string; threshold?: Threshold };
  AddDevice: undefined;
  NameDevice: ClaimableDevice;
  ConnectDevice: { deviceId: string };
  Zones: undefined;
};
