import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { toPermissionStatus } from '../app/permissions';
import type { PushGateway, PushMessage } from '../app/pushGateway';

const { AndroidImportance } = Notifications;

/** An Android channel's id is the severity that the server sends with each message. */
const CHANNEL_IMPORTANCES = [
  ['critical', AndroidImportance.MAX],
  ['warning', AndroidImportance.HIGH],
  ['info', AndroidImportance.DEFAULT],
] as const;

function toMessage({ request }: Notifications.Notification, isOpened: boolean): PushMessage {
  const { title, body, data } = request.content;
  return { title: title ?? '', body: body ?? '', data: data ?? {}, isOpened };
}

export const expoPushGateway: PushGateway = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing.
    for (const [severity, importance] of CHANNEL_IMPORTANCES) {
      const name = t(`notifications.channels.${severity}`);
      await Notifications.setNotificationChannelAsync(severity, { name, importance });
    }
    // On Android even a request for a granted permission pauses the app, and each resume registers.
    const isGranted =
      (await Notifications.getPermissionsAsync()).granted ||
      (await Notifications.requestPermissionsAsync()).granted;
    return isGranted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
  },

  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  onMessage(handler) {
    // Without a handler, a notification that arrives in the foreground is silent.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    function handleTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(toMessage(notification, true));
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler(toMessage(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
