import type { ReactNode } from 'react';

import { ConnectionBanner } from './ConnectionBanner';
import { FreshnessProvider } from './FreshnessProvider';
import type { LiveQuery } from './LiveQuery';

/** The frame of a screen that shows the data of one live query. */
export function LiveScreen({
  query,
  children,
}: {
  query: LiveQuery;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <ConnectionBanner query={query} />
      <FreshnessProvider query={query}>{children}</FreshnessProvider>
    </>
  );
}
