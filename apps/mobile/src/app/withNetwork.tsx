import type { ComponentType, ReactNode } from 'react';

import { ScrollContent } from '../components/base/ScrollContent';
import { QueryFallback } from '../components/live/QueryFallback';
import { NetworkContext } from '../network/NetworkContext';
import { useNetworkQuery } from '../queries/useNetworkQuery';

/** Renders `ScreenComponent` once the stations and lines are known, so it can call `useNetwork`. */
export function withNetwork<Props extends object>(
  ScreenComponent: ComponentType<Props>,
): ComponentType<Props> {
  return function NetworkLoader(props: Props): ReactNode {
    const networkQuery = useNetworkQuery();
    if (!networkQuery.data) {
      return (
        <ScrollContent>
          <QueryFallback query={networkQuery} />
        </ScrollContent>
      );
    }
    return (
      <NetworkContext value={networkQuery.data}>
        <ScreenComponent {...props} />
      </NetworkContext>
    );
  };
}
