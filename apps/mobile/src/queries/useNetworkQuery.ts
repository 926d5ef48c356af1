import { MINUTE_MS, networkResponseSchema } from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApp } from '../app/AppContext';
import { createNetwork, type Network } from '../network/Network';
import { useScreenQuery } from './useScreenQuery';

export function useNetworkQuery(): UseQueryResult<Network> {
  const { apiClient } = useApp();
  return useScreenQuery({
    queryKey: ['network'],
    queryFn: () => apiClient.fetchData(networkResponseSchema, { path: ['network'] }),
    select: createNetwork,
    staleTime: 30 * MINUTE_MS,
    meta: { isPersisted: true },
  });
}
