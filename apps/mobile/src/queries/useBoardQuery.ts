import {
  type BoardKind,
  type BoardQuery,
  type BoardResponse,
  boardResponseSchema,
} from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from './useLiveQuery';

/** The Dashboard's hub card uses it too, so Hub Board opens from the cache. */
export const HUB_WINDOW_MIN = 90;

export function useBoardQuery(
  stationId: string | undefined,
  kind: BoardKind,
  query: BoardQuery,
): UseQueryResult<BoardResponse> {
  return useLiveQuery({
    schema: boardResponseSchema,
    request: stationId ? { path: ['stations', stationId, kind], query } : undefined,
    isPersisted: true,
  });
}
