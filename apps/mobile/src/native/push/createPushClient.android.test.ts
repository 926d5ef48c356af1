import notifee, { EventType } from '@notifee/react-native';
import { getApps } from '@react-native-firebase/app';
import * as firebase from '@react-native-firebase/messaging';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createPushClient } from './createPushClient.android';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{ name: '[DEFAULT]' }]),
}));
jest.mock('@react-native-firebase/messaging', () => ({
  getInitialNotification: jest.fn(async () => null),
  getMessaging: jest.fn(),
  getToken: jest.fn(),
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));

const DATA = { kind: 'guarantee', tripId: 'LW-1110', collapseId: 'run-1110' };
const MESSAGE = { messageId: 'm1', notification: { title: 'Late', body: '16 min' }, data: DATA };
const lifecycle = { subscribe: jest.fn() };

function createClient() {
  return createPushClient(lifecycle, { captureError: jest.fn() });
}

/** Calls the listener that was last passed to `subscribe`. */
async function emitEvent(subscribe, event) {
  const listener = subscribe.mock.lastCall.at(-1);
  listener(event);
  await flushPromises();
}

async function receiveInForeground(message) {
  await emitEvent(firebase.onMessage, message);
  return notifee.displayNotification.mock.lastCall[0];
}

async function collectTaps(client) {
  const taps = [];
  client.subscribeToTaps((data) => taps.push(data));
  await flushPromises();
  return taps;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('does not use Firebase in a build without google-services.json', () => {
  getApps.mockReturnValueOnce([]);

  createClient().subscribeToToken(jest.fn());

  expect(firebase.getMessaging).not.toHaveBeenCalled();
});

describe('tokens', () => {
  it('reports the current token in the foreground', async () => {
    firebase.getToken.mockResolvedValueOnce('first');
    const listener = jest.fn();
    createClient().subscribeToToken(listener);

    await emitEvent(lifecycle.subscribe, true);

    expect(listener).toHaveBeenCalledWith({ pushToken: 'first', pushPlatform: 'android' });
  });

  it('reports a refreshed token', async () => {
    const listener = jest.fn();
    createClient().subscribeToToken(listener);

    await emitEvent(firebase.onTokenRefresh, 'second');

    expect(listener).toHaveBeenCalledWith({ pushToken: 'second', pushPlatform: 'android' });
  });
});

describe('display', () => {
  it('displays a foreground push in the channel created for its kind', async () => {
    createClient();

    const notification = await receiveInForeground(MESSAGE);

    expect(notification).toMatchObject({ title: 'Late', android: { channelId: 'guarantee' } });
    expect(notifee.createChannels.mock.lastCall[0].map(({ id }) => id)).toContain('guarantee');
  });

  it('displays markup in a push as text', async () => {
    createClient();

    const { body } = await receiveInForeground({ ...MESSAGE, notification: { body: '<b>5 & 6' } });

    expect(body).toBe('&lt;b>5 &amp; 6');
  });

  it('removes the version that Firebase displayed when an update arrives in the foreground', async () => {
    createClient();

    await receiveInForeground(MESSAGE);

    expect(notifee.cancelDisplayedNotification).toHaveBeenLastCalledWith('0', 'run-1110');
  });

  it('removes the version that Notifee displayed when an update arrives in the background', async () => {
    createClient();
    const { id } = await receiveInForeground(MESSAGE);

    await emitEvent(firebase.setBackgroundMessageHandler, { ...MESSAGE, messageId: 'm2' });

    expect(notifee.cancelDisplayedNotification).toHaveBeenLastCalledWith(id);
  });
});

describe('taps', () => {
  it('reports a tap on a push that arrived in the background', async () => {
    const taps = await collectTaps(createClient());

    await emitEvent(firebase.onNotificationOpenedApp, MESSAGE);

    expect(taps).toEqual([DATA]);
  });

  it('reports a tap on a push that arrived in the foreground', async () => {
    const taps = await collectTaps(createClient());
    const notification = await receiveInForeground(MESSAGE);

    await emitEvent(notifee.onForegroundEvent, { type: EventType.PRESS, detail: { notification } });

    expect(taps).toEqual([DATA]);
  });

  it('reports a Firebase notification that launched the app', async () => {
    firebase.getInitialNotification.mockResolvedValueOnce(MESSAGE);

    expect(await collectTaps(createClient())).toEqual([DATA]);
  });

  it('reports a Notifee notification that launched the app', async () => {
    const client = createClient();
    const notification = await receiveInForeground(MESSAGE);
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });

    expect(await collectTaps(client)).toEqual([DATA]);
  });

  it('reports a tap once when it is both an event and the initial notification', async () => {
    const client = createClient();
    await emitEvent(firebase.onNotificationOpenedApp, MESSAGE);
    firebase.getInitialNotification.mockResolvedValueOnce(MESSAGE);

    expect(await collectTaps(client)).toEqual([DATA]);
  });
});
