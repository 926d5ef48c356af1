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

import { useApp } from '../app/AppContext';
import { useIsScreenVisible } from '../navigation/ScreenContext';
import type { TripSearch } from '../platform/Navigation';
import { LIVE_REFETCH_OPTIONS } from './useLiveQuery';

type Cursor = string | undefined;

function mergePages({ pages }: InfiniteData<JourneysResponse>): JourneysResponse {
  return pages.reduce((merged, page) => ({
    ...merged,
    journeys: [...merged.journeys, ...page.journeys],
    laterCursor: page.laterCursor,
  }));
}

export function useJourneysQuery(
  search: TripSearch | undefined,
): UseInfiniteQueryResult<JourneysResponse> {
  const { apiClient } = useApp();

  function fetchPage({ pageParam: cursor }: { pageParam: Cursor }): Promise<JourneysResponse> {
    return apiClient.fetchLiveData(journeysResponseSchema, {
      path: ['journeys'],
      query: { ...search, cursor },
    });
  }

  return useInfiniteQuery({
    ...LIVE_REFETCH_OPTIONS,
    queryKey: ['journeys', search],
    queryFn: search ? fetchPage : skipToken,
    initialPageParam: undefined,
    getPreviousPageParam: (page) => page.earlierCursor,
    getNextPageParam: (page) => page.laterCursor,
    select: mergePages,
    subscribed: useIsScreenVisible(),
    // A cursor is a fixed time. Discarding unused pages makes a later visit start from now again.
    gcTime: 10 * MINUTE_MS,
  });
}
