import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { checkNotifications } from 'react-native-permissions';

import type { AppLifecycle, Monitoring, PushClient } from '../../platform/Device';
import { addNotifeeTapListener } from './addNotifeeTapListener';
import { TapBuffer } from './TapBuffer';

/**
 * `requestPermissions` is the library's only way to register, and prompts unless the rider has
 * already answered. When the rider grants permission, react-native-permissions registers too.
 */
async function registerIfPermitted(): Promise<void> {
  const { status } = await checkNotifications();
  if (status === 'granted') {
    await PushNotificationIOS.requestPermissions({ alert: true, sound: true });
  }
}

/** APNs. Notifee passes each foreground push to AppDelegate.swift, which presents it. */
export function createPushClient(lifecycle: AppLifecycle, monitoring: Monitoring): PushClient {
  const taps = new TapBuffer();
  // On iOS, the tap that launches the app also arrives as an event.
  addNotifeeTapListener(({ data }) => taps.reportTap(data));

  return {
    subscribeToToken: (listener) => {
      PushNotificationIOS.addEventListener('register', (pushToken) => {
        listener({ pushToken, pushPlatform: 'ios' });
      });
      // The permission can change in system settings while the app is in the background.
      const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
        if (isForeground) {
          registerIfPermitted().catch(monitoring.captureError);
        }
      });
      return () => {
        unsubscribeFromLifecycle();
        PushNotificationIOS.removeEventListener('register');
      };
    },
    subscribeToTaps: taps.subscribe,
  };
}
