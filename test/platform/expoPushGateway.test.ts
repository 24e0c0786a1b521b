import * as Notifications from 'expo-notifications';
import { expoPushGateway } from '../../src/platform/expoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const content = { title: 'Too hot', body: 'Above 35 °C', data: { siteId: 'site-1' } };
const notification = { request: { content } };

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted', 'device-token'],
  [{ granted: false, canAskAgain: true }, 'denied', null],
  [{ granted: false, canAskAgain: false }, 'blocked', null],
])('the answer %j is the permission %s and the token %s', async (answer, permission, token) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  Notifications.requestPermissionsAsync.mockResolvedValue(answer);

  expect(await expoPushGateway.getPermission()).toBe(permission);
  expect(await expoPushGateway.register()).toBe(token);
});

test('a channel per severity exists before permission is requested', async () => {
  let channelIds;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: false };
  });

  await expoPushGateway.register();

  expect(channelIds).toEqual(['critical', 'warning', 'info']);
});

test('a granted permission is not requested again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await expoPushGateway.register();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('an arrival and a tap are told apart', () => {
  const handler = jest.fn();
  expoPushGateway.onMessage(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(handler.mock.calls).toEqual([
    [{ ...content, isOpened: false }],
    [{ ...content, isOpened: true }],
  ]);
});

test('the tap that launched the app is delivered once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const handler = jest.fn();

  expoPushGateway.onMessage(handler)();
  expoPushGateway.onMessage(handler);

  expect(handler.mock.calls).toEqual([[{ ...content, isOpened: true }]]);
});
