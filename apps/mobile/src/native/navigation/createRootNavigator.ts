import { type Layout, Navigation } from 'react-native-navigation';

import type { Monitoring } from '../../platform/Device';
import { type RootNavigator, TAB_NAMES } from '../../platform/Navigation';
import {
  createOnboardingLayout,
  createScreenLayout,
  createTabsLayout,
  getStackId,
} from './layouts';
import type { VisibleScreenTracker } from './VisibleScreenTracker';

export function createRootNavigator(
  visibleScreen: VisibleScreenTracker,
  monitoring: Monitoring,
): RootNavigator {
  async function setRoot(root: Layout): Promise<void> {
    visibleScreen.clear();
    await Navigation.setRoot({ root });
  }

  return {
    showOnboarding: () => setRoot(createOnboardingLayout()),
    showTabs: () => setRoot(createTabsLayout()),
    pushScreen: (name, props) => {
      // `showTabs` can resolve before the first tab has appeared.
      const componentId = visibleScreen.findComponentId() ?? getStackId(TAB_NAMES[0]);
      Navigation.push(componentId, createScreenLayout(name, props)).catch(monitoring.captureError);
    },
  };
}
