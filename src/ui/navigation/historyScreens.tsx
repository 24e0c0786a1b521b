import { DeviceHistoryScreen } from '../screens/history/DeviceHistoryScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { Stack } from './stack';

export const historyScreens = (
  <>
    <Stack.Screen name="DeviceHistory" component={DeviceHistoryScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
