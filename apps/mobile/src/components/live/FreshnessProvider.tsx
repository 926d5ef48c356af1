import { ThemeProvider } from '@shopify/restyle';
import { createContext, type ReactNode, useMemo } from 'react';

import { useIsOlderThan } from '../../hooks/useIsOlderThan';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useToday } from '../../hooks/useToday';
import { useNetwork } from '../../network/NetworkContext';
import type { DisplayContext } from '../../presentation/DisplayContext';
import type { Freshness } from '../../presentation/Freshness';
import { MAX_LIVE_AGE_MS } from '../../queries/useLiveQuery';
import { createGreyedTheme } from '../../theme/createGreyedTheme';
import { useTheme } from '../../theme/useTheme';
import type { LiveQuery } from './LiveQuery';

const Context = createContext<DisplayContext | undefined>(undefined);

export function useDisplayContext(): DisplayContext {
  return useRequiredContext(Context, 'DisplayContext');
}

function useFreshness({ data, error, isStale }: LiveQuery): Freshness {
  const isOnline = useIsOnline();
  // `isStale` counts from the latest response, but a paged result also holds earlier ones.
  const isExpired = useIsOlderThan(data, MAX_LIVE_AGE_MS);
  if (data && (!isOnline || error || isStale || isExpired)) {
    return 'cached';
  }
  return data?.staleSince === null ? 'live' : 'stale';
}

/** Tells its children how current the data of `query` is, and greys them when it is cached. */
export function FreshnessProvider({
  query,
  children,
}: {
  query: LiveQuery;
  children: ReactNode;
}): ReactNode {
  const freshness = useFreshness(query);
  const network = useNetwork();
  const today = useToday();
  const baseTheme = useTheme();
  const displayContext = useMemo(
    () => ({ network, freshness, today }),
    [network, freshness, today],
  );
  const theme = useMemo(
    () => (freshness === 'cached' ? createGreyedTheme(baseTheme) : baseTheme),
    [baseTheme, freshness],
  );
  return (
    <Context value={displayContext}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </Context>
  );
}
