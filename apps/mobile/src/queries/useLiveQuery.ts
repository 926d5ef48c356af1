import { type LiveResponse, SECOND_MS } from '@departure-tracker/domain';
import { skipToken, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import type { ApiRequest } from '../api/sendRequest';
import { useApp } from '../app/AppContext';
import { useScreenQuery } from './useScreenQuery';

const DEFAULT_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Longer than a poll interval plus the request timeout, so only a missed poll exceeds it. */
export const MAX_LIVE_AGE_MS = 60 * SECOND_MS;

interface LiveQueryOptions<Data> {
  schema: z.ZodType<Data>;
  /** Also the cache key. Undefined disables the query. */
  request: ApiRequest | undefined;
  pollIntervalMs?: number;
  isPersisted?: boolean;
  placeholderData?: UseQueryOptions<Data>['placeholderData'];
}

/** Live data is fetched again whenever the rider returns to it, however recent it is. */
export const LIVE_REFETCH_OPTIONS = {
  staleTime: MAX_LIVE_AGE_MS,
  refetchOnMount: 'always',
  refetchOnReconnect: 'always',
  refetchOnWindowFocus: 'always',
  meta: { isLive: true, pollIntervalMs: DEFAULT_POLL_INTERVAL_MS },
} as const;

export function useLiveQuery<Data extends LiveResponse>({
  schema,
  request,
  pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
  isPersisted,
  placeholderData,
}: LiveQueryOptions<Data>): UseQueryResult<Data> {
  const { apiClient } = useApp();
  return useScreenQuery({
    ...LIVE_REFETCH_OPTIONS,
    queryKey: ['live', request],
    queryFn: request ? () => apiClient.fetchLiveData(schema, request) : skipToken,
    placeholderData: request && placeholderData,
    meta: { isLive: true, pollIntervalMs, isPersisted },
  });
}
