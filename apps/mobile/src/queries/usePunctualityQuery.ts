import {
  getAlightingStop,
  getLastLeg,
  HOUR_MS,
  type Journey,
  type PunctualityResponse,
  punctualityResponseSchema,
} from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApp } from '../app/AppContext';
import { useScreenQuery } from './useScreenQuery';

export function usePunctualityQuery(journey: Journey): UseQueryResult<PunctualityResponse> {
  const { apiClient } = useApp();
  const { tripId, serviceDate } = getLastLeg(journey);
  const request = {
    path: ['trips', tripId, 'punctuality'],
    query: { serviceDate, stationId: getAlightingStop(journey).stationId },
  };
  return useScreenQuery({
    queryKey: ['punctuality', request],
    queryFn: () => apiClient.fetchData(punctualityResponseSchema, request),
    staleTime: HOUR_MS,
  });
}
