export type HistoryParamList = {
  DeviceHistory: { deviceId: string };
  NotificationSettings: undefined;
};
