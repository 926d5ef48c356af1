import { z } from 'zod';

import { favouriteSchema, MAX_FAVOURITE_COUNT } from '../records/favourite';
import { journeySchema } from '../records/journey';
import { instantSchema } from '../records/primitives';
import { liveResponseSchema } from './liveResponse';

/** `POST /next-runs` */
export const nextRunsRequestSchema = z.object({
  favourites: z.array(favouriteSchema).max(MAX_FAVOURITE_COUNT),
});

const nextRunSchema = z.object({
  favouriteId: z.uuid(),
  journey: journeySchema
    .nullable()
    .describe('The first run that has not finished; null when the timetable has none.'),
  isRunningToday: z.boolean().describe('False selects the label "Not running today".'),
  shiftMin: z.int().describe('The scheduled departure of journey minus schedDepTime.'),
  leaveAt: instantSchema.nullable().describe('When to leave for journey. Ignores a delay.'),
  delayedLeaveAt: instantSchema
    .nullable()
    .describe('When to leave if the predicted delay holds; null without a delay.'),
  alternativeJourney: journeySchema
    .nullable()
    .describe('The best journey that can be caught, when journey is disrupted or cannot be.'),
  alternativeLeaveAt: instantSchema.nullable(),
  closestJourney: journeySchema.nullable().describe('A replacement, when journey is null.'),
});
export type NextRun = z.infer<typeof nextRunSchema>;

export const nextRunsResponseSchema = liveResponseSchema.extend({
  nextRuns: z.array(nextRunSchema),
});
export type NextRunsResponse = z.infer<typeof nextRunsResponseSchema>;
