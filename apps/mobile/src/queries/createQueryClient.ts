import { getRetryDelayMs } from '@departure-tracker/domain';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { hasHttpStatus } from '../api/ApiError';
import type { Monitoring } from '../platform/Device';
import { MAX_CACHE_AGE_MS } from './persistQueryCache';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      pollIntervalMs?: number;
      /** Keeps the data on the device for offline use and cold starts. */
      isPersisted?: boolean;
    };
  }
}

/** Repeating the request soon does not change these answers. */
const PERMANENT_STATUSES = [400, 404];

export function createQueryClient(monitoring: Monitoring): QueryClient {
  const queryCache = new QueryCache({
    onError: (error) => {
      if (error instanceof z.ZodError) {
        monitoring.captureError(error);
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

  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        gcTime: MAX_CACHE_AGE_MS,
        // Backoff is part of polling, so that a screen shows the first failure without waiting.
        retry: false,
        refetchInterval: (query) => {
          const failureCount = query.state.errorUpdateCount - (earlierErrorCounts.get(query) ?? 0);
          const isRetrying =
            failureCount > 0 && !hasHttpStatus(query.state.error, PERMANENT_STATUSES);
          return isRetrying ? getRetryDelayMs(failureCount) : query.meta?.pollIntervalMs;
        },
      },
    },
  });
}
