import {
  boardQuerySchema,
  boardResponseSchema,
  errorResponseSchema,
  idSchema,
} from '@departure-tracker/domain';
import { z } from 'zod';

import type { HttpServer } from '../http/HttpServer';
import type { TransitStore } from '../transit/TransitStore';
import { buildBoardResponse } from './buildBoardResponse';

export function registerBoardRoutes(server: HttpServer, { store }: { store: TransitStore }): void {
  for (const kind of ['departures', 'arrivals'] as const) {
    server.get(
      `/stations/:stationId/${kind}`,
      {
        schema: {
          summary: `List the ${kind} of a station`,
          params: z.object({ stationId: idSchema }),
          querystring: boardQuerySchema,
          response: { 200: boardResponseSchema, '4xx': errorResponseSchema },
        },
      },
      ({ params, query }) => buildBoardResponse(params.stationId, kind, query, store.getState()),
    );
  }
}
