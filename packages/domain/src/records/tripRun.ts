import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from './primitives';

/** A run this late or later is delayed. */
export const DELAYED_THRESHOLD_MIN = 5;

export const tripStatusSchema = z
  .enum(['scheduled', 'running', 'delayed', 'cancelled', 'completed'])
  .catch('scheduled');
export type TripStatus = z.infer<typeof tripStatusSchema>;

export const stopTimeSchema = z.object({
  stationId: idSchema,
  stopName: z.string().nullable().describe('Set when the stop differs from its station.'),
  schedArr: instantSchema.nullable().describe('Null at the first stop of the trip.'),
  schedDep: instantSchema.nullable().describe('Null at the last stop of the trip.'),
  predArr: instantSchema.nullable(),
  predDep: instantSchema.nullable(),
  isEstimate: z.boolean().describe('The predictions derive from a late inbound vehicle.'),
  hasArrived: z.boolean().describe('The arrival was observed, at predArr.'),
  hasDeparted: z.boolean().describe('The departure time has passed and the run is not held.'),
  platform: z.string().nullable(),
  previousPlatform: z.string().nullable().describe('Set from a platform change until departure.'),
  platformChangedAt: instantSchema.nullable(),
  skipped: z.boolean(),
});
export type StopTime = z.infer<typeof stopTimeSchema>;

/** What identifies a run and describes it in a list. */
export const runSummarySchema = z.object({
  tripId: idSchema,
  serviceDate: calendarDateSchema,
  tripNumber: idSchema,
  lineId: idSchema,
  branch: z.string().nullable().describe('A bus branch such as "41A".'),
  headsign: z.string(),
  status: tripStatusSchema,
  delayMin: z.int().nonnegative().describe('Rounded down; 0 when early or without a prediction.'),
});
export type RunSummary = z.infer<typeof runSummarySchema>;

export const tripRunSchema = runSummarySchema.extend({
  stops: z.array(stopTimeSchema),
  vehicleId: z.string().nullable(),
});
export type TripRun = z.infer<typeof tripRunSchema>;

export const boardRowSchema = runSummarySchema.extend({
  stopTime: stopTimeSchema,
  originId: idSchema.optional().describe('The first station of the trip. Arrivals only.'),
});
export type BoardRow = z.infer<typeof boardRowSchema>;
