import {
  errorResponseSchema,
  nextRunsRequestSchema,
  nextRunsResponseSchema,
} from '@departure-tracker/domain';

import type { HttpServer } from '../http/HttpServer';
import { buildLiveResponse } from '../transit/buildLiveResponse';
import type { TransitStore } from '../transit/TransitStore';
import { buildNextRun } from './buildNextRun';

export function registerNextRunRoutes(
  server: HttpServer,
  { store }: { store: TransitStore },
): void {
  server.post(
    '/next-runs',
    {
      schema: {
        summary: 'Get the next run of each favourite',
        body: nextRunsRequestSchema,
        response: { 200: nextRunsResponseSchema, '4xx': errorResponseSchema },
      },
    },
    ({ body }) => {
      const state = store.getState();
      return buildLiveResponse(state, {
        nextRuns: body.favourites.map((favourite) => buildNextRun(favourite, state)),
      });
    },
  );
}
