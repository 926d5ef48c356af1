import {
  type Coordinates,
  MINUTE_MS,
  type Weather,
  weatherSchema,
} from '@departure-tracker/domain';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useApp } from '../app/AppContext';
import { useScreenQuery } from './useScreenQuery';

const POLL_INTERVAL_MS = 10 * MINUTE_MS;

export function useWeatherQuery({ lat, lon }: Coordinates): UseQueryResult<Weather> {
  const { apiClient } = useApp();
  // Rounded to 0.1°, about 10 km, so the rider's position never leaves the phone.
  const query = { lat: lat.toFixed(1), lon: lon.toFixed(1), units: 'metric' };
  return useScreenQuery({
    queryKey: ['weather', query],
    queryFn: () => apiClient.fetchData(weatherSchema, { path: ['weather'], query }),
    // The position arrives after the first frame, and the card must not disappear in between.
    placeholderData: keepPreviousData,
    staleTime: POLL_INTERVAL_MS,
    meta: { pollIntervalMs: POLL_INTERVAL_MS, isPersisted: true },
  });
}
