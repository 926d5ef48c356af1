import {
  type AlternativesQuery,
  type AlternativesResponse,
  alternativesResponseSchema,
} from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from './useLiveQuery';

export function useAlternativesQuery(
  query: AlternativesQuery,
): UseQueryResult<AlternativesResponse> {
  return useLiveQuery({
    schema: alternativesResponseSchema,
    request: { path: ['alternatives'], query },
  });
}
