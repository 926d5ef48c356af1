import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { Navigation } from 'react-native-navigation';

import type { App } from '../../app/createApp';
import { Screen } from '../../app/Screen';
import { SCREEN_TITLES } from '../../app/screenTitles';
import type { ScreenName, ScreenPropsByName } from '../../platform/Navigation';
import { createScreenNavigator } from './createScreenNavigator';
import { createBarBackgroundOptions } from './options';
import type { VisibleScreenTracker } from './VisibleScreenTracker';

interface RegisteredScreenProps {
  componentId: string;
  componentName: ScreenName;
  screenProps: ScreenPropsByName[ScreenName];
  isTabRoot?: boolean;
}

export function registerScreens(app: App, visibleScreen: VisibleScreenTracker): void {
  const { appearance, monitoring } = app.device;

  function RegisteredScreen({
    componentId,
    componentName,
    screenProps,
    isTabRoot,
  }: RegisteredScreenProps): ReactElement {
    const [navigator] = useState(() => createScreenNavigator(componentId, monitoring));
    const isVisible = useSyncExternalStore(
      visibleScreen.subscribe,
      // A pushed screen mounts only to be shown, so it can load its data during the transition.
      () => visibleScreen.findVisibility(componentId) ?? !isTabRoot,
    );

    // New default options do not reach a screen that is already mounted.
    useEffect(
      () =>
        appearance.subscribe(() => {
          const options = createBarBackgroundOptions(appearance.getColourScheme());
          Navigation.mergeOptions(componentId, options);
        }),
      [componentId],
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
