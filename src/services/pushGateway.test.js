import * as Notifications from 'expo-notifications';

import { pushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'device-token' })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

beforeEach(() => jest.clearAllMocks());

test('returns the device token without a prompt when permission is granted', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

  expect(await pushGateway.register()).toBe('device-token');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('returns no token when the user refuses the prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

  expect(await pushGateway.register()).toBeNull();
});

test.each([
  [GRANTED, 'granted'],
  [DENIED, 'denied'],
  [{ ...DENIED, canAskAgain: true }, 'undetermined'],
])('reports the permission %j as %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await pushGateway.permissionState()).toBe(expected);
});

test('consumes the notification that launched the app', () => {
  const data = { alertId: 'alert', kind: 'threshold', periodKey: '2027-01-16' };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  const handler = jest.fn();

  pushGateway.onOpen(handler);

  expect(handler.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
