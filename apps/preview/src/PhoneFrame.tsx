import type { App } from '@departure-tracker/mobile/src/app/createApp';
import { Screen } from '@departure-tracker/mobile/src/app/Screen';
import { Box } from '@departure-tracker/mobile/src/components/base/Box';
import { themes } from '@departure-tracker/mobile/src/theme/themes';
import { ThemeProvider } from '@shopify/restyle';
import { type ReactNode, useSyncExternalStore } from 'react';

import { TabBar, TopBar } from './bars';
import type { PreviewNavigation } from './PreviewNavigation';

/** Keeps every screen mounted and shows the top one, as the native navigator does. */
export function PhoneFrame({
  app,
  navigation,
}: {
  app: App;
  navigation: PreviewNavigation;
}): ReactNode {
  const { appearance } = app.device;
  const colourScheme = useSyncExternalStore(appearance.subscribe, appearance.getColourScheme);
  const { routes, stackName } = useSyncExternalStore(navigation.subscribe, navigation.getState);
  const stack = routes.filter((route) => route.stackName === stackName);
  const visibleRoute = stack.at(-1);
  const hasBars = stackName !== 'Onboarding';
  return (
    <ThemeProvider theme={themes[colourScheme]}>
      <Box flex={1} backgroundColor="surface">
        {hasBars && visibleRoute && <TopBar route={visibleRoute} canGoBack={stack.length > 1} />}
        {routes.map(({ id, name, props, navigator }) => (
          <Box key={id} flex={1} style={{ display: id === visibleRoute?.id ? 'flex' : 'none' }}>
            <Screen
              app={app}
              name={name}
              props={props}
              navigator={navigator}
              isVisible={id === visibleRoute?.id}
            />
          </Box>
        ))}
        {hasBars && (
          <TabBar selectedTab={stackName} onSelect={(tabName) => navigation.selectTab(tabName)} />
        )}
      </Box>
    </ThemeProvider>
  );
}
