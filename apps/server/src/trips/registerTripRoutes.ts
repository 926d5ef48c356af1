import {
  errorResponseSchema,
  idSchema,
  tripQuerySchema,
  tripResponseSchema,
} from '@departure-tracker/domain';
import { z } from 'zod';

import type { HttpServer } from '../http/HttpServer';
import type { TransitStore } from '../transit/TransitStore';
import { buildTripResponse } from './buildTripResponse';

export function registerTripRoutes(server: HttpServer, { store }: { store: TransitStore }): void {
  server.get(
    '/trips/:tripId',
    {
      schema: {
        summary: 'Get a run, or a through-hub journey, with all its stops',
        params: z.object({ tripId: idSchema }),
        querystring: tripQuerySchema,
        response: { 200: tripResponseSchema, '4xx': errorResponseSchema },
      },
    },
    ({ params, query }) => buildTripResponse({ tripId: params.tripId, ...query }, store.getState()),
  );
}
