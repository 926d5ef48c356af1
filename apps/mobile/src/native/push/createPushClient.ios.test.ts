import notifee, { EventType } from '@notifee/react-native';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { checkNotifications } from 'react-native-permissions';

import { createPushClient } from './createPushClient.ios';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn(),
  requestPermissions: jest.fn(),
}));

const DATA = { kind: 'disruption', tripId: 'LW-1110' };
const lifecycle = { subscribe: jest.fn() };

function createClient() {
  return createPushClient(lifecycle, { captureError: jest.fn() });
}

async function enterForeground() {
  const [emitLifecycle] = lifecycle.subscribe.mock.lastCall;
  emitLifecycle(true);
  await flushPromises();
}

function emitNotifeeEvent(subscription, type) {
  const [listener] = notifee[subscription].mock.lastCall;
  listener({ type, detail: { notification: { id: 'collapse-id', data: DATA } } });
}

beforeEach(() => jest.clearAllMocks());

it('reports the APNs token', () => {
  const listener = jest.fn();
  createClient().subscribeToToken(listener);
  const [, emitToken] = PushNotificationIOS.addEventListener.mock.lastCall;

  emitToken('a1b2');

  expect(listener).toHaveBeenCalledWith({ pushToken: 'a1b2', pushPlatform: 'ios' });
});

it('registers with APNs in the foreground when permission is granted', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'granted' });
  createClient().subscribeToToken(jest.fn());

  await enterForeground();

  expect(PushNotificationIOS.requestPermissions).toHaveBeenCalledTimes(1);
});

it('does not prompt a rider who has not granted permission', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'denied' });
  createClient().subscribeToToken(jest.fn());

  await enterForeground();

  expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', (subscription) => {
  const listener = jest.fn();
  createClient().subscribeToTaps(listener);

  emitNotifeeEvent(subscription, EventType.PRESS);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('reports the tap that launched the app to the first subscription only', () => {
  const client = createClient();
  const listener = jest.fn();
  emitNotifeeEvent('onForegroundEvent', EventType.PRESS);

  const unsubscribe = client.subscribeToTaps(listener);
  unsubscribe();
  client.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('ignores a dismissed notification', () => {
  const listener = jest.fn();
  createClient().subscribeToTaps(listener);

  emitNotifeeEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});
