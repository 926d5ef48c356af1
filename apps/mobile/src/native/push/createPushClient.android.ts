import notifee, { type Notification } from '@notifee/react-native';
import { getApps } from '@react-native-firebase/app';
import {
  getInitialNotification,
  getMessaging,
  getToken,
  type Messaging,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  type RemoteMessage,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';

import type { AppLifecycle, Monitoring, PushClient } from '../../platform/Device';
import { addNotifeeTapListener } from './addNotifeeTapListener';
import { createChannels, displayForegroundPush, removeForegroundPush } from './androidTray';
import { TapBuffer } from './TapBuffer';

const DISABLED_PUSH_CLIENT: PushClient = {
  subscribeToToken: () => () => undefined,
  subscribeToTaps: () => () => undefined,
};

/** Firebase and Notifee each report taps on the notifications that they displayed. */
function createTapSubscriber(
  messaging: Messaging,
  monitoring: Monitoring,
): PushClient['subscribeToTaps'] {
  const taps = new TapBuffer();
  // Both libraries can report one tap as an event and again as the initial notification.
  const tappedMessageIds = new Set<unknown>();

  function reportTapOnce(messageId: unknown, data: unknown): void {
    if (!tappedMessageIds.has(messageId)) {
      tappedMessageIds.add(messageId);
      taps.reportTap(data);
    }
  }

  function reportFirebaseTap({ messageId, data }: RemoteMessage): void {
    reportTapOnce(messageId, data);
  }

  function reportNotifeeTap({ data: { messageId, ...data } = {} }: Notification): void {
    reportTapOnce(messageId, data);
  }

  async function reportInitialTap(): Promise<void> {
    const message = await getInitialNotification(messaging);
    if (message) {
      reportFirebaseTap(message);
    }
    const notifeeTap = await notifee.getInitialNotification();
    if (notifeeTap) {
      reportNotifeeTap(notifeeTap.notification);
    }
  }

  onNotificationOpenedApp(messaging, reportFirebaseTap);
  addNotifeeTapListener(reportNotifeeTap);

  return (listener) => {
    // Read now, not at load: a background push can start the process before there is an activity.
    reportInitialTap().catch(monitoring.captureError);
    return taps.subscribe(listener);
  };
}

/** FCM. Call this while the bundle loads, because a background push needs its handler at once. */
export function createPushClient(lifecycle: AppLifecycle, monitoring: Monitoring): PushClient {
  // A build without google-services.json has no Firebase app.
  if (getApps().length === 0) {
    return DISABLED_PUSH_CLIENT;
  }

  const messaging = getMessaging();
  createChannels().catch(monitoring.captureError);
  onMessage(messaging, (message) => displayForegroundPush(message).catch(monitoring.captureError));
  setBackgroundMessageHandler(messaging, removeForegroundPush);

  return {
    subscribeToToken: (listener) => {
      function reportToken(pushToken: string): void {
        listener({ pushToken, pushPlatform: 'android' });
      }

      const unsubscribeFromRefresh = onTokenRefresh(messaging, reportToken);
      // The first `getToken` needs a connection, so each return to the foreground asks again.
      const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
        if (isForeground) {
          getToken(messaging).then(reportToken).catch(monitoring.captureError);
        }
      });
      return () => {
        unsubscribeFromRefresh();
        unsubscribeFromLifecycle();
      };
    },
    subscribeToTaps: createTapSubscriber(messaging, monitoring),
  };
}
