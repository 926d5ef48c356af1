import { journeyReferenceSchema } from '@departure-tracker/domain';

import type { Unsubscribe } from '../platform/Device';
import type { RootNavigator } from '../platform/Navigation';
import { observeStore } from '../store/observeStore';
import type { App } from './createApp';

/**
 * Shows Onboarding or the tabs, and opens Trip Detail for a tapped push. It waits for
 * `cacheRestoration`, so that the first frame of the Dashboard has the cached data.
 */
export function startRouting(
  { device, store }: App,
  rootNavigator: RootNavigator,
  cacheRestoration: Promise<void>,
): Unsubscribe {
  // Commands run in order, because a push that launches the app is reported before any tab exists.
  let lastCommand = cacheRestoration;
  function enqueueCommand(runCommand: () => Promise<void> | void): void {
    lastCommand = lastCommand
      .then(runCommand)
      .catch((error: unknown) => device.monitoring.captureError(error));
  }

  const stopObservingOnboarding = observeStore(
    store,
    (state) => state.installation.isOnboarded,
    (isOnboarded) =>
      enqueueCommand(isOnboarded ? rootNavigator.showTabs : rootNavigator.showOnboarding),
  );

  const stopObservingTaps = device.push.subscribeToTaps((pushData) => {
    const { data: journeyReference } = journeyReferenceSchema.safeParse(pushData);
    if (journeyReference && store.getState().installation.isOnboarded) {
      enqueueCommand(() => rootNavigator.pushScreen('TripDetail', { journeyReference }));
    }
  });

  return () => {
    stopObservingOnboarding();
    stopObservingTaps();
  };
}
