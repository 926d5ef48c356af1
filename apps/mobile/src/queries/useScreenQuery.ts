import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useIsScreenVisible } from '../navigation/ScreenContext';

/** A query that fetches and polls only while its screen is visible. Hidden screens stay mounted. */
export function useScreenQuery<Response, Data = Response>(
  options: UseQueryOptions<Response, Error, Data>,
): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsScreenVisible() });
}
