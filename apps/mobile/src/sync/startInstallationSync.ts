import { getRetryDelayMs } from '@departure-tracker/domain';

import { hasHttpStatus } from '../api/ApiError';
import type { App } from '../app/createApp';
import type { Unsubscribe } from '../platform/Device';
import { observeStore } from '../store/observeStore';
import { updateRuntime } from '../store/runtimeSlice';
import { syncInstallation } from './syncInstallation';

/** Synchronises at launch, after each change and on reconnection, retrying until it succeeds. */
export function startInstallationSync(app: App): Unsubscribe {
  let lastSync = Promise.resolve();
  let isSyncQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    if (!isStopped) {
      retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    }
  }

  async function runSync(): Promise<void> {
    isSyncQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) {
      return;
    }
    try {
      await syncInstallation(app);
      failureCount = 0;
    } catch (error) {
      // Network failures are routine on a train. A refused body is a defect.
      if (hasHttpStatus(error, [400])) {
        app.device.monitoring.captureError(error);
      }
      failureCount += 1;
      scheduleRetry();
    }
    app.store.dispatch(updateRuntime({ hasSyncFailed: failureCount > 0 }));
  }

  // Runs never overlap, so a DELETE cannot overtake a PUT. Each run reads the latest state.
  function requestSync(): void {
    if (!isSyncQueued && app.store.getState().runtime.isOnline) {
      isSyncQueued = true;
      lastSync = lastSync.then(runSync);
    }
  }

  const stopObserving = observeStore(
    app.store,
    (state) => [state.installation.revision, state.runtime.isOnline],
    requestSync,
  );

  return () => {
    isStopped = true;
    stopObserving();
    clearTimeout(retryTimer);
  };
}
