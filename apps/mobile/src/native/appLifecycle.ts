import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../platform/Device';

/** iOS reports `inactive` while a system dialog covers the app, which is still on screen. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appLifecycle: AppLifecycle = {
  subscribe: (listener) => {
    let isForeground = isForegroundStatus(AppState.currentState);
    listener(isForeground);

    const subscription = AppState.addEventListener('change', (status) => {
      if (isForegroundStatus(status) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
