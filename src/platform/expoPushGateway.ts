import * as Notifications from 'expo-notifications';
import type { PushGateway } from '../app/pushGateway';

export const expoPushGateway: PushGateway = {
  async register() {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
  },
  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      const { title, body, data } = request.content;
      handler({ title: title ?? '', body: body ?? '', data: data ?? {}, isOpened: false });
    });
    return () => subscription.remove();
  },
};
