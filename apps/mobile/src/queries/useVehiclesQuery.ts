import {
  SECOND_MS,
  type VehiclesResponse,
  vehiclesResponseSchema,
} from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from './useLiveQuery';

export const MAP_POLL_INTERVAL_MS = 15 * SECOND_MS;

export function useVehiclesQuery(): UseQueryResult<VehiclesResponse> {
  return useLiveQuery({
    schema: vehiclesResponseSchema,
    request: { path: ['vehicles'] },
    pollIntervalMs: MAP_POLL_INTERVAL_MS,
  });
}
