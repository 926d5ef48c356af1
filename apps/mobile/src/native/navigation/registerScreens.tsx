import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { Navigation } from 'react-native-navigation';

import type { App } from '../../app/createApp';
import { Screen } from '../../app/Screen';
import { SCREEN_TITLES } from '../../app/screenTitles';
import type { ScreenName, ScreenPropsByName } from '../../platform/Navigation';
import { createScreenNavigator } from './createScreenNavigator';
import type { VisibleScreenTracker } from './VisibleScreenTracker';

interface RegisteredScreenProps {
  componentId: string;
  componentName: ScreenName;
  screenProps: ScreenPropsByName[ScreenName];
  isTabRoot?: boolean;
}

export function registerScreens(app: App, visibleScreen: VisibleScreenTracker): void {
  function RegisteredScreen({
    componentId,
    componentName,
    screenProps,
    isTabRoot,
  }: RegisteredScreenProps): ReactElement {
    const [navigator] = useState(() => createScreenNavigator(componentId, app.device.monitoring));
    const isVisible = useSyncExternalStore(
      visibleScreen.subscribe,
      // A pushed screen mounts only to be shown, so it can load its data during the transition.
      () => visibleScreen.findVisibility(componentId) ?? !isTabRoot,
    );

    return (
      <Screen
        app={app}
        name={componentName}
        props={screenProps}
        navigator={navigator}
        isVisible={isVisible}
      />
    );
  }

  for (const name of Object.keys(SCREEN_TITLES)) {
    Navigation.registerComponent(name, () => RegisteredScreen);
  }
}
