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
  const failureCountsByQuery = new WeakMap<object, number>();

  const queryCache = new QueryCache({
    onSuccess: (_data, query) => failureCountsByQuery.delete(query),
    onError: (error, query) => {
      if (hasHttpStatus(error, PERMANENT_STATUSES)) {
        failureCountsByQuery.delete(query);
      } else {
        failureCountsByQuery.set(query, (failureCountsByQuery.get(query) ?? 0) + 1);
      }
      if (error instanceof z.ZodError) {
        monitoring.captureError(error);
      }
    },
  });

  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        gcTime: MAX_CACHE_AGE_MS,
        // Backoff is part of polling, so that a screen shows the first failure without waiting.
        retry: false,
        refetchInterval: (query) => {
          const failureCount = failureCountsByQuery.get(query);
          return failureCount ? getRetryDelayMs(failureCount) : query.meta?.pollIntervalMs;
        },
      },
    },
  });
}
