import {
  type JourneysResponse,
  journeysResponseSchema,
  MINUTE_MS,
} from '@departure-tracker/domain';
import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApp } from '../app/AppContext';
import { useIsOlderThan } from '../hooks/useIsOlderThan';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsScreenVisible } from '../navigation/ScreenContext';
import type { TripSearch } from '../platform/Navigation';
import { mergeLiveResponses } from './mergeLiveResponses';
import { LIVE_REFETCH_OPTIONS } from './useLiveQuery';

type Cursor = string | undefined;

/** A cursor is a fixed time, so older pages are discarded and "Leave now" starts from now again. */
const MAX_PAGE_AGE_MS = 10 * MINUTE_MS;

function mergePages({ pages }: InfiniteData<JourneysResponse>): JourneysResponse {
  return pages.reduce((merged, page) => ({
    ...merged,
    ...mergeLiveResponses(merged, page),
    journeys: [...merged.journeys, ...page.journeys],
    laterCursor: page.laterCursor,
  }));
}

export function useJourneysQuery(
  search: TripSearch | undefined,
): UseInfiniteQueryResult<JourneysResponse> {
  const { apiClient, queryClient } = useApp();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();

  function fetchPage({ pageParam: cursor }: { pageParam: Cursor }): Promise<JourneysResponse> {
    return apiClient.fetchLiveData(journeysResponseSchema, {
      path: ['journeys'],
      query: { ...search, cursor },
    });
  }

  const query = useInfiniteQuery({
    ...LIVE_REFETCH_OPTIONS,
    queryKey: ['journeys', search],
    queryFn: search ? fetchPage : skipToken,
    initialPageParam: undefined,
    getPreviousPageParam: (page) => page.earlierCursor,
    getNextPageParam: (page) => page.laterCursor,
    select: mergePages,
    subscribed: isVisible,
    gcTime: MAX_PAGE_AGE_MS,
  });

  const isExpired = useIsOlderThan(query.data, MAX_PAGE_AGE_MS);
  useEffect(() => {
    if (isExpired && isOnline && isVisible) {
      void queryClient.resetQueries({ queryKey: ['journeys'], type: 'active' });
    }
  }, [queryClient, isExpired, isOnline, isVisible]);

  return query;
}
