import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from '../base/EmptyState';
import { LoadingRows } from '../base/LoadingRows';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => Promise<unknown> };
}

export function NeedsConnection(): ReactNode {
  return (
    <EmptyState
      icon="wifi-off"
      title="Needs connection"
      message="This will load as soon as you’re back online."
    />
  );
}

/** What to show while a query has no data: offline, failed or loading. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <NeedsConnection />;
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="triangle-alert"
        title="Couldn’t load this"
        message="The service isn’t answering. We’ll keep trying."
        actions={[{ label: 'Try again', onPress: () => void query.refetch() }]}
      />
    );
  }
  return <LoadingRows />;
}
