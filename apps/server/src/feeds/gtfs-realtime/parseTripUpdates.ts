import { z } from 'zod';

import { createBoundedListSchema } from '../createBoundedListSchema';
import type { FeedBatch, StopTimeEvent, StopTimeUpdate, TripUpdate } from '../FeedUpdate';
import { parseEntities, type RawBatch } from '../parseEntities';
import {
  CANCELLED_RELATIONSHIPS,
  convertEpochSeconds,
  epochSecondsSchema,
  tripDescriptorSchema,
  vehicleDescriptorSchema,
} from './fieldSchemas';

const stopTimeEventSchema = z
  .object({ time: epochSecondsSchema, delay: z.number().optional() })
  .optional();

const stopTimeUpdateSchema = z.object({
  stopId: z.string().optional(),
  stopSequence: z.number().optional(),
  scheduleRelationship: z.enum(['SCHEDULED', 'SKIPPED', 'NO_DATA']).default('SCHEDULED'),
  arrival: stopTimeEventSchema,
  departure: stopTimeEventSchema,
});

/** Compiled, because it validates about 3,000 stop time updates per response at rush hour. */
const tripUpdateEntitySchema = z.compile(
  z.object({
    tripUpdate: z.object({
      trip: tripDescriptorSchema,
      vehicle: vehicleDescriptorSchema,
      delay: z.number().optional(),
      stopTimeUpdate: createBoundedListSchema(stopTimeUpdateSchema),
    }),
  }),
);

export function parseTripUpdates(batch: RawBatch): FeedBatch<TripUpdate> {
  return parseEntities(batch, tripUpdateEntitySchema, ({ tripUpdate }) => ({
    tripId: tripUpdate.trip.tripId,
    serviceDate: tripUpdate.trip.startDate,
    isCancelled: CANCELLED_RELATIONSHIPS.includes(tripUpdate.trip.scheduleRelationship),
    vehicleId: tripUpdate.vehicle?.id,
    delaySeconds: tripUpdate.delay,
    stopTimeUpdates: tripUpdate.stopTimeUpdate.map(convertStopTimeUpdate),
  }));
}

function convertStopTimeUpdate(update: z.infer<typeof stopTimeUpdateSchema>): StopTimeUpdate {
  return {
    stopId: update.stopId,
    stopSequence: update.stopSequence,
    scheduleRelationship: update.scheduleRelationship,
    arrival: convertEvent(update.arrival),
    departure: convertEvent(update.departure),
  };
}

function convertEvent(event: z.infer<typeof stopTimeEventSchema>): StopTimeEvent | undefined {
  return event && { timeMs: convertEpochSeconds(event.time), delaySeconds: event.delay };
}
