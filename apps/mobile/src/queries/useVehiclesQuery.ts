import {
  SECOND_MS,
  type VehiclesResponse,
  vehiclesResponseSchema,
} from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from './useLiveQuery';

export function useVehiclesQuery(): UseQueryResult<VehiclesResponse> {
  return useLiveQuery({
    schema: vehiclesResponseSchema,
    request: { path: ['vehicles'] },
    pollIntervalMs: 15 * SECOND_MS,
  });
}
