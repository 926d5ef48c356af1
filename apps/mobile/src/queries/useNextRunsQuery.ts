import {
  type Favourite,
  type NextRun,
  type NextRunsResponse,
  nextRunsResponseSchema,
} from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAppSelector } from '../store/useAppSelector';
import { useLiveQuery } from './useLiveQuery';

/** Removes the run of each favourite that was edited or deleted after `response` was generated. */
function keepUnchangedRuns(response: NextRunsResponse, favourites: Favourite[]): NextRunsResponse {
  const nextRuns = favourites
    .filter(({ updatedAt }) => Date.parse(updatedAt) < Date.parse(response.generatedAt))
    .flatMap(({ id }) => findNextRun(response, id) ?? []);
  return { ...response, nextRuns };
}

export function useNextRunsQuery(): UseQueryResult<NextRunsResponse> {
  const favourites = useAppSelector((state) => state.favourites);
  return useLiveQuery({
    schema: nextRunsResponseSchema,
    request:
      favourites.length > 0
        ? { method: 'POST', path: ['next-runs'], body: { favourites } }
        : undefined,
    isPersisted: true,
    placeholderData: (response) => response && keepUnchangedRuns(response, favourites),
  });
}

export function findNextRun(
  response: NextRunsResponse | undefined,
  favouriteId: string | undefined,
): NextRun | undefined {
  return response?.nextRuns.find((nextRun) => nextRun.favouriteId === favouriteId);
}
