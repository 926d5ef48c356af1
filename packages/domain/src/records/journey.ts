import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from './primitives';
import { stopTimeSchema, tripRunSchema, tripStatusSchema } from './tripRun';

const legSchema = tripRunSchema.extend({
  stops: z.tuple([stopTimeSchema, stopTimeSchema]).describe('The boarding and alighting stops.'),
});
/** A run reduced to the section that the rider travels. */
export type Leg = z.infer<typeof legSchema>;

export const journeySchema = z.object({
  id: z.string(),
  legs: z.union([z.tuple([legSchema]), z.tuple([legSchema, legSchema])]),
  departAt: instantSchema.describe('Predicted where there is a prediction, else scheduled.'),
  arriveAt: instantSchema.describe('Predicted where there is a prediction, else scheduled.'),
  status: tripStatusSchema,
  delayMin: z.int().nonnegative(),
  transferStationId: idSchema.nullable(),
  isSameVehicle: z.boolean(),
  connectionStatus: z
    .enum(['ok', 'atRisk', 'missed'])
    .catch('atRisk')
    .nullable()
    .describe('Null unless the rider changes vehicle.'),
  onwardArriveAt: instantSchema
    .nullable()
    .describe('After a missed connection, the arrival of the next onward run.'),
});
export type Journey = z.infer<typeof journeySchema>;

/** Identifies a section of one run, or of two runs joined at the hub. */
export const journeyReferenceSchema = z.object({
  tripId: idSchema,
  serviceDate: calendarDateSchema,
  originId: idSchema.optional().describe('Defaults to the first stop.'),
  destId: idSchema.optional().describe('Defaults to the last stop.'),
  schedDep: instantSchema.optional().describe('Selects one of several calls at originId.'),
  schedArr: instantSchema.optional().describe('Selects one of several calls at destId.'),
  onwardTripId: idSchema.optional().describe('The second leg of a through-hub journey.'),
  onwardServiceDate: calendarDateSchema.optional().describe('Defaults to serviceDate.'),
});
export type JourneyReference = z.infer<typeof journeyReferenceSchema>;
