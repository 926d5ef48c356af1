import {
  alternativesQuerySchema,
  alternativesResponseSchema,
  errorResponseSchema,
  journeysQuerySchema,
  journeysResponseSchema,
} from '@departure-tracker/domain';

import type { HttpServer } from '../http/HttpServer';
import type { TransitStore } from '../transit/TransitStore';
import { buildAlternativesResponse } from './buildAlternativesResponse';
import { buildJourneysResponse } from './buildJourneysResponse';

export function registerJourneyRoutes(
  server: HttpServer,
  { store }: { store: TransitStore },
): void {
  server.get(
    '/journeys',
    {
      schema: {
        summary: 'Search for direct and through-hub journeys',
        querystring: journeysQuerySchema,
        response: { 200: journeysResponseSchema, '4xx': errorResponseSchema },
      },
    },
    ({ query }) => buildJourneysResponse(query, store.getState()),
  );

  server.get(
    '/alternatives',
    {
      schema: {
        summary: 'List the next train and bus journeys by arrival',
        querystring: alternativesQuerySchema,
        response: { 200: alternativesResponseSchema, '4xx': errorResponseSchema },
      },
    },
    ({ query }) => buildAlternativesResponse(query, store.getState()),
  );
}
