import type { Unsubscribe } from '../platform/Device';
import type { RootNavigator } from '../platform/Navigation';
import { persistQueryCache } from '../queries/persistQueryCache';
import { observeStore } from '../store/observeStore';
import { startInstallationSync } from '../sync/startInstallationSync';
import type { App } from './createApp';
import { startRouting } from './startRouting';
import { trackDeviceStatus } from './trackDeviceStatus';
import { trackPushToken } from './trackPushToken';

/** Shows the first screen and starts everything that runs outside screens. */
export function startApp(app: App, rootNavigator: RootNavigator): Unsubscribe {
  const { device, store, queryClient, queryPersister } = app;
  const { restoration, stopPersisting } = persistQueryCache(queryClient, queryPersister);
  const subscriptions = [
    stopPersisting,
    observeStore(store, (state) => state.installation.installId, device.monitoring.setInstallId),
    observeStore(store, (state) => state.prefs.theme, device.appearance.setThemePreference),
    trackDeviceStatus(app),
    trackPushToken(app),
    startInstallationSync(app),
    startRouting(app, rootNavigator, restoration),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
