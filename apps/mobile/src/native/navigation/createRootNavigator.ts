import { type Layout, Navigation } from 'react-native-navigation';

import type { Monitoring } from '../../platform/Device';
import type { RootNavigator } from '../../platform/Navigation';
import { createOnboardingLayout, createScreenLayout, createTabsLayout } from './layouts';
import type { VisibleScreenTracker } from './VisibleScreenTracker';

export function createRootNavigator(
  visibleScreen: VisibleScreenTracker,
  monitoring: Monitoring,
): RootNavigator {
  let pendingLayout: Layout | undefined;

  /**
   * Android reports a tapped push before its activity has resumed or been created again. The
   * selected tab is known only when a screen appears.
   */
  function pushPendingLayout(): void {
    const componentId = visibleScreen.findComponentId();
    if (pendingLayout && componentId !== undefined) {
      const layout = pendingLayout;
      pendingLayout = undefined;
      Navigation.push(componentId, layout).catch((error: unknown) => {
        // A late event can name a screen of the previous root, so the next appearance retries.
        pendingLayout ??= layout;
        monitoring.captureError(error);
      });
    }
  }
  visibleScreen.subscribe(pushPendingLayout);

  async function setRoot(root: Layout): Promise<void> {
    visibleScreen.clear();
    await Navigation.setRoot({ root });
  }

  return {
    showOnboarding: () => setRoot(createOnboardingLayout()),
    showTabs: () => setRoot(createTabsLayout()),
    pushScreen: (name, props) => {
      pendingLayout = createScreenLayout(name, props);
      pushPendingLayout();
    },
  };
}
