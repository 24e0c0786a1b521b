export type DeviceParamList = {
  DeviceDetail: { deviceId: string };
  AddDevice: undefined;
  Zones: undefined;
};
