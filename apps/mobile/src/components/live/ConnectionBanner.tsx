import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../base/Banner';
import type { LiveQuery } from './LiveQuery';
import { useUpdateTime } from './useUpdateTime';

/** Says why the data of `query` is not live. Renders nothing while it is. */
export function ConnectionBanner({ query }: { query: LiveQuery }): ReactNode {
  const isOnline = useIsOnline();
  const updateTime = useUpdateTime(query.data);
  const lastUpdate = updateTime ? ` — showing last update at ${updateTime}` : '';
  if (!isOnline) {
    return (
      <Banner isFullWidth tone="warning" icon="wifi-off" title={`No connection${lastUpdate}`} />
    );
  }
  if (query.error || query.data?.staleSince) {
    const title = `Live times unavailable${query.error ? lastUpdate : ''}`;
    return <Banner isFullWidth tone="warning" icon="triangle-alert" title={title} />;
  }
  return null;
}
