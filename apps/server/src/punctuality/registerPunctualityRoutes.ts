import {
  idSchema,
  punctualityQuerySchema,
  punctualityResponseSchema,
} from '@departure-tracker/domain';
import { z } from 'zod';

import type { Database } from '../database/Database';
import { HttpError } from '../http/HttpError';
import type { HttpServer } from '../http/HttpServer';
import { getReferencedJourney } from '../journeys/getReferencedJourney';
import { getStationId } from '../transit/getStationId';
import type { TransitStore } from '../transit/TransitStore';
import { createScheduledArrival } from './createScheduledArrival';
import { getPunctuality } from './getPunctuality';

export function registerPunctualityRoutes(
  server: HttpServer,
  { database, store }: { database: Database; store: TransitStore },
): void {
  server.get(
    '/trips/:tripId/punctuality',
    {
      schema: {
        summary: 'Count how often a trip has recently arrived on time at a station',
        params: z.object({ tripId: idSchema }),
        querystring: punctualityQuerySchema,
        response: { 200: punctualityResponseSchema },
      },
    },
    async ({ params: { tripId }, query }) => {
      const { schedule } = store.getState();
      const stationId = getStationId(schedule, 'stationId', query.stationId);
      const { legs } = getReferencedJourney(schedule, { tripId, serviceDate: query.serviceDate });
      const [{ run }] = legs;
      const alightingCall = run.trip.pattern.calls.find(
        (call) => call.stationId === stationId && call.canAlight,
      );
      if (!alightingCall) {
        throw new HttpError(
          400,
          `stationId "${query.stationId}" is not an alighting stop of trip "${tripId}"`,
        );
      }
      const arrival = createScheduledArrival(run, alightingCall);
      return { punctuality: await getPunctuality(database, arrival) };
    },
  );
}
