import { z } from 'zod';

import { alertSchema } from '../records/alert';
import { journeyReferenceSchema, journeySchema } from '../records/journey';
import {
  calendarDateSchema,
  dayOfWeekSchema,
  idSchema,
  serviceTimeSchema,
} from '../records/primitives';
import { tripRunSchema } from '../records/tripRun';
import { vehiclePositionSchema } from '../records/vehiclePosition';
import { liveResponseSchema } from './liveResponse';

/** `GET /trips/:tripId` */
export const tripQuerySchema = journeyReferenceSchema.omit({ tripId: true });

export const tripResponseSchema = liveResponseSchema.extend({
  tripRun: tripRunSchema,
  onwardTripRun: tripRunSchema.nullable(),
  journey: journeySchema.describe('The section from originId to destId.'),
  originIds: z.array(idSchema).describe('The valid values of originId, in stop order.'),
  destIds: z.array(idSchema).describe('The valid values of destId, in stop order.'),
  alerts: z.array(alertSchema),
  vehiclePosition: vehiclePositionSchema.nullable(),
  schedDepTime: serviceTimeSchema.describe('For a favourite of this journey.'),
  daysOfWeek: z.array(dayOfWeekSchema).describe('The preset for a favourite of this journey.'),
});
export type TripResponse = z.infer<typeof tripResponseSchema>;

/** `GET /trips/:tripId/punctuality` */
export const punctualityQuerySchema = z.object({
  serviceDate: calendarDateSchema,
  stationId: idSchema,
});

export const punctualityResponseSchema = z.object({
  punctuality: z
    .object({ onTimeCount: z.int(), runCount: z.int() })
    .nullable()
    .describe('Covers the last 20 observed arrivals; null with fewer than 5.'),
});
export type PunctualityResponse = z.infer<typeof punctualityResponseSchema>;
