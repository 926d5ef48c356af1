import { getRetryDelayMs } from '@departure-tracker/domain';
import { type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { hasHttpStatus, isPermanentError } from '../api/ApiError';
import type { Monitoring } from '../platform/Device';
import { MAX_CACHE_AGE_MS } from './persistQueryCache';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      pollIntervalMs?: number;
      /** The response has live data about stations or trips of the timetable. */
      isLive?: boolean;
      /** Keeps the data on the device for offline use and cold starts. */
      isPersisted?: boolean;
    };
  }
}

export function isLiveQuery({ meta }: Pick<Query, 'meta'>): boolean {
  return meta?.isLive === true;
}

export function createQueryClient(monitoring: Monitoring): QueryClient {
  const queryCache = new QueryCache({
    onError: (error, query) => {
      if (error instanceof z.ZodError) {
        monitoring.captureError(error);
      }
      // A new timetable may have removed a station that the cached network still has.
      if (isLiveQuery(query) && hasHttpStatus(error, [404])) {
        void queryClient.invalidateQueries({ queryKey: ['network'] });
      }
    },
  });

  // A query counts all its errors. Backoff needs only those since its last success.
  const earlierErrorCounts = new WeakMap<object, number>();
  queryCache.subscribe(({ type, query }) => {
    if (type === 'added' || query.state.status === 'success') {
      earlierErrorCounts.set(query, query.state.errorUpdateCount);
    }
  });

  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        gcTime: MAX_CACHE_AGE_MS,
        // Backoff is part of polling, so that a screen shows the first failure without waiting.
        retry: false,
        refetchInterval: (query) => {
          const failureCount = query.state.errorUpdateCount - (earlierErrorCounts.get(query) ?? 0);
          const isRetrying = failureCount > 0 && !isPermanentError(query.state.error);
          return isRetrying ? getRetryDelayMs(failureCount) : query.meta?.pollIntervalMs;
        },
      },
    },
  });
  return queryClient;
}
