import {
  type JourneyReference,
  type TripResponse,
  tripResponseSchema,
} from '@departure-tracker/domain';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { ApiRequest } from '../api/sendRequest';
import { useLiveQuery } from './useLiveQuery';

function createTripRequest({ tripId, ...query }: JourneyReference): ApiRequest {
  return { path: ['trips', tripId], query };
}

export function useTripQuery(
  journeyReference: JourneyReference | undefined,
): UseQueryResult<TripResponse> {
  return useLiveQuery({
    schema: tripResponseSchema,
    request: journeyReference && createTripRequest(journeyReference),
    isPersisted: true,
    placeholderData: keepPreviousData,
  });
}
