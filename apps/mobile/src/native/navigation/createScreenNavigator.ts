import type { ImageRequireSource } from 'react-native';
import {
  type EventSubscription,
  Navigation,
  type OptionsTopBarButton,
} from 'react-native-navigation';

import historyIcon from '../../../assets/images/history.png';
import settingsIcon from '../../../assets/images/settings.png';
import starIcon from '../../../assets/images/star.png';
import starFilledIcon from '../../../assets/images/star-filled.png';
import type { Monitoring } from '../../platform/Device';
import type { ScreenNavigator, TabName, TopBarButton } from '../../platform/Navigation';
import { createScreenLayout, getStackId, TABS_ID } from './layouts';

const BUTTON_ICONS: Record<TopBarButton['icon'], ImageRequireSource> = {
  history: historyIcon,
  settings: settingsIcon,
  star: starIcon,
  'star-filled': starFilledIcon,
};

function createButtonOptions({ icon, accessibilityLabel }: TopBarButton): OptionsTopBarButton {
  return {
    id: icon,
    icon: BUTTON_ICONS[icon],
    // Android shows this as the tooltip of the icon.
    text: accessibilityLabel,
    accessibilityLabel,
    testID: 'top-bar-button',
  };
}

async function resetToTab(componentId: string, tabName: TabName): Promise<void> {
  // The tab changes last: on Android, a pop that ends in a hidden tab still reports an appearance.
  await Navigation.popToRoot(componentId, { animations: { pop: { enabled: false } } });
  await Navigation.popToRoot(getStackId(tabName));
  Navigation.mergeOptions(TABS_ID, { bottomTabs: { currentTabId: getStackId(tabName) } });
}

export function createScreenNavigator(
  componentId: string,
  monitoring: Monitoring,
): ScreenNavigator {
  let isTransitioning = false;
  let buttonSubscription: EventSubscription | undefined;

  /** Ignores `transition` while another is under way, so that a double tap navigates once. */
  function startTransition(transition: () => Promise<unknown>): void {
    if (isTransitioning) {
      return;
    }
    isTransitioning = true;
    transition()
      .finally(() => {
        isTransitioning = false;
      })
      .catch(monitoring.captureError);
  }

  return {
    pushScreen: (name, props) =>
      startTransition(() => Navigation.push(componentId, createScreenLayout(name, props))),
    popScreen: () => startTransition(() => Navigation.pop(componentId)),
    resetToTab: (tabName) => startTransition(() => resetToTab(componentId, tabName)),
    setTitle: (text) => Navigation.mergeOptions(componentId, { topBar: { title: { text } } }),
    setTopBarButton: (button) => {
      buttonSubscription?.remove();
      buttonSubscription = Navigation.events().registerComponentListener(
        { navigationButtonPressed: () => button?.onPress() },
        componentId,
      );
      Navigation.mergeOptions(componentId, {
        topBar: { rightButtons: button ? [createButtonOptions(button)] : [] },
      });
    },
  };
}
