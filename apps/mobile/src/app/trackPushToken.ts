import { type Prefs, prefsSchema } from '@departure-tracker/domain';

import type { Unsubscribe } from '../platform/Device';
import { observeStore } from '../store/observeStore';
import { updatePrefs } from '../store/prefsSlice';
import type { App } from './createApp';

/** Keeps the push token in prefs while the notification permission is granted, and only then. */
export function trackPushToken({ device, store }: App): Unsubscribe {
  function saveToken(registration: Pick<Prefs, 'pushToken' | 'pushPlatform'>): void {
    // An invalid token would make the server refuse every PUT, and the stored state unreadable.
    const { error } = prefsSchema.shape.pushToken.safeParse(registration.pushToken);
    if (error) {
      device.monitoring.captureError(error);
    } else if (registration.pushToken !== store.getState().prefs.pushToken) {
      store.dispatch(updatePrefs(registration));
    }
  }

  let stopObservingToken: Unsubscribe | undefined;
  const stopObservingPermission = observeStore(
    store,
    (state) => state.runtime.permissions.notifications,
    (status) => {
      stopObservingToken?.();
      stopObservingToken = undefined;
      if (status === 'granted') {
        stopObservingToken = device.push.subscribeToToken(saveToken);
      } else if (status !== undefined) {
        saveToken({ pushToken: null, pushPlatform: null });
      }
    },
  );

  return () => {
    stopObservingPermission();
    stopObservingToken?.();
  };
}
