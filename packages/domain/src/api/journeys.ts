import { z } from 'zod';

import { journeySchema } from '../records/journey';
import { calendarDateSchema, clockTimeSchema, idSchema } from '../records/primitives';
import { liveResponseSchema } from './liveResponse';

export const MAX_SEARCH_DAYS_AHEAD = 30;

/** `GET /alternatives` */
export const alternativesQuerySchema = z.object({
  originId: idSchema,
  destId: idSchema,
  date: calendarDateSchema.optional().describe("In the agency's time zone. Defaults to today."),
  time: clockTimeSchema.optional().describe("In the agency's time zone. Defaults to now."),
});
export type AlternativesQuery = z.infer<typeof alternativesQuerySchema>;

export const alternativesResponseSchema = liveResponseSchema.extend({
  journeys: z.array(journeySchema),
  isTimetablePublished: z.boolean().describe('False when date is after lastServiceDate.'),
});
export type AlternativesResponse = z.infer<typeof alternativesResponseSchema>;

/** `GET /journeys` */
export const journeysQuerySchema = alternativesQuerySchema.extend({
  arriveBy: z.stringbool().optional().describe('Reads time as the latest arrival.'),
  cursor: z.string().max(64).optional().describe('An earlierCursor or laterCursor of this search.'),
});
export type JourneysQuery = z.infer<typeof journeysQuerySchema>;

export const journeysResponseSchema = alternativesResponseSchema.extend({
  earlierCursor: z.string().nullable(),
  laterCursor: z.string().nullable(),
});
export type JourneysResponse = z.infer<typeof journeysResponseSchema>;
