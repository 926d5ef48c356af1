import {
  type NextRun,
  type NextRunsResponse,
  nextRunsResponseSchema,
} from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAppSelector } from '../store/useAppSelector';
import { useLiveQuery } from './useLiveQuery';

export function useNextRunsQuery(): UseQueryResult<NextRunsResponse> {
  const favourites = useAppSelector((state) => state.favourites);
  return useLiveQuery({
    schema: nextRunsResponseSchema,
    request:
      favourites.length > 0
        ? { method: 'POST', path: ['next-runs'], body: { favourites } }
        : undefined,
    isPersisted: true,
    keepsPreviousData: true,
  });
}

export function findNextRun(
  response: NextRunsResponse | undefined,
  favouriteId: string | undefined,
): NextRun | undefined {
  return response?.nextRuns.find((nextRun) => nextRun.favouriteId === favouriteId);
}
