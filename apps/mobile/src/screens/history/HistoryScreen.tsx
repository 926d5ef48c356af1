import { NOTIFICATION_HISTORY_DAYS } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Banner } from '../../components/base/Banner';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { SectionHeader } from '../../components/base/SectionHeader';
import { QueryFallback } from '../../components/live/QueryFallback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { useNotificationsQuery } from '../../queries/useNotificationsQuery';
import { NotificationRow } from './NotificationRow';

export function HistoryScreen(): ReactNode {
  const query = useNotificationsQuery();
  const isOnline = useIsOnline();
  const today = useToday();
  return (
    <>
      {query.data && (!isOnline || query.isError) && (
        <Banner
          isFullWidth
          tone="warning"
          icon={isOnline ? 'triangle-alert' : 'wifi-off'}
          title={`${isOnline ? 'Couldn’t refresh' : 'No connection'} — recent notifications may be missing`}
        />
      )}
      <CardList
        items={query.data ?? []}
        getKey={(notification) => notification.id}
        renderRow={(notification) => <NotificationRow notification={notification} today={today} />}
        isRefreshable
        header={<SectionHeader title={`Last ${NOTIFICATION_HISTORY_DAYS} days`} />}
        emptyState={
          query.data ? (
            <EmptyState
              icon="bell"
              title="No notifications"
              message="Alerts about your trips, and any service guarantee claims, will appear here."
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </>
  );
}
