import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

/** Call this once, while the bundle loads: Notifee keeps a single background handler. */
export function addNotifeeTapListener(listener: (notification: Notification) => void): void {
  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      listener(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
}
