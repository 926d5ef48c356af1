import { ThemeProvider } from '@shopify/restyle';
import { QueryClientProvider } from '@tanstack/react-query';
import { createElement, type ReactNode, useSyncExternalStore } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { Box } from '../components/base/Box';
import { NavigatorContext, VisibilityContext } from '../navigation/ScreenContext';
import type { ScreenName, ScreenNavigator, ScreenPropsByName } from '../platform/Navigation';
import { isLiveQuery } from '../queries/createQueryClient';
import { themes } from '../theme/themes';
import { AppContext } from './AppContext';
import type { App } from './createApp';
import { ErrorBoundary } from './ErrorBoundary';
import { SCREEN_COMPONENTS } from './screenComponents';
import { StorageFailureBanner } from './StorageFailureBanner';

interface ScreenProps<Name extends ScreenName> {
  app: App;
  name: Name;
  props: ScreenPropsByName[Name];
  navigator: ScreenNavigator;
  isVisible: boolean;
}

/** One React root: the named screen inside every provider. */
export function Screen<Name extends ScreenName>({
  app,
  name,
  props,
  navigator,
  isVisible,
}: ScreenProps<Name>): ReactNode {
  const { appearance, components, monitoring } = app.device;
  const colourScheme = useSyncExternalStore(appearance.subscribe, appearance.getColourScheme);

  // A cached response that cannot be rendered would fail again before it could be refetched.
  function removeLiveQueries(): void {
    app.queryClient.removeQueries({ predicate: isLiveQuery });
  }

  return (
    <AppContext value={app}>
      <StoreProvider store={app.store}>
        <QueryClientProvider client={app.queryClient}>
          <ThemeProvider theme={themes[colourScheme]}>
            <NavigatorContext value={navigator}>
              <VisibilityContext value={isVisible}>
                <components.ScreenRoot>
                  <Box flex={1} backgroundColor="background" testID={`screen-${name}`}>
                    <StorageFailureBanner />
                    <ErrorBoundary onError={monitoring.captureError} onRetry={removeLiveQueries}>
                      {createElement(SCREEN_COMPONENTS[name], props)}
                    </ErrorBoundary>
                  </Box>
                </components.ScreenRoot>
              </VisibilityContext>
            </NavigatorContext>
          </ThemeProvider>
        </QueryClientProvider>
      </StoreProvider>
    </AppContext>
  );
}
