import { Navigation } from 'react-native-navigation';

import type { App } from '../../app/createApp';
import { startApp } from '../../app/startApp';
import type { Unsubscribe } from '../../platform/Device';
import { createRootNavigator } from './createRootNavigator';
import { createDefaultOptions } from './options';
import { registerScreens } from './registerScreens';
import { VisibleScreenTracker } from './VisibleScreenTracker';

/** Registers the screens, and starts the app each time that the native side is ready for a root. */
export function startNavigation(app: App): Unsubscribe {
  const { appearance, monitoring } = app.device;
  const visibleScreen = new VisibleScreenTracker();
  const rootNavigator = createRootNavigator(visibleScreen, monitoring);
  registerScreens(app, visibleScreen);

  function applyDefaultOptions(): void {
    Navigation.setDefaultOptions(createDefaultOptions(appearance.getColourScheme()));
  }
  const unsubscribeFromAppearance = appearance.subscribe(applyDefaultOptions);

  let stopApp: Unsubscribe | undefined;
  const launchSubscription = Navigation.events().registerAppLaunchedListener(() => {
    // Android reports another launch when it creates a new activity in a running process.
    stopApp?.();
    applyDefaultOptions();
    stopApp = startApp(app, rootNavigator);
  });

  return () => {
    launchSubscription.remove();
    unsubscribeFromAppearance();
    stopApp?.();
    visibleScreen.stop();
  };
}
