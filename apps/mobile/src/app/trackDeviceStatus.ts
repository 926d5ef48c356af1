import { focusManager, onlineManager } from '@tanstack/react-query';

import type { PermissionName, Unsubscribe } from '../platform/Device';
import { isLiveQuery } from '../queries/createQueryClient';
import { setPermission, updateRuntime } from '../store/runtimeSlice';
import type { App } from './createApp';

/** Reports connectivity, foreground state and permissions to the store and to TanStack Query. */
export function trackDeviceStatus({ device, store, queryClient }: App): Unsubscribe {
  function refreshPermission(name: PermissionName): void {
    device.permissions
      .checkPermission(name)
      .then((status) => store.dispatch(setPermission({ name, status })))
      .catch((error: unknown) => device.monitoring.captureError(error));
  }

  const stopObservingConnectivity = device.connectivity.subscribe((isOnline) => {
    store.dispatch(updateRuntime({ isOnline }));
    onlineManager.setOnline(isOnline);
  });

  const stopObservingLifecycle = device.lifecycle.subscribe((isForeground) => {
    store.dispatch(updateRuntime({ isForeground }));
    focusManager.setFocused(isForeground);
    if (isForeground) {
      // The rider can change a permission in system settings while the app is in the background.
      refreshPermission('location');
      refreshPermission('notifications');
    } else {
      // The refetch on return would otherwise reuse a request from before the app was suspended.
      void queryClient.cancelQueries({ predicate: isLiveQuery });
    }
  });

  return () => {
    stopObservingConnectivity();
    stopObservingLifecycle();
  };
}
