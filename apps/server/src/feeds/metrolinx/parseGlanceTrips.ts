import { coordinatesSchema, idSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import { findRunByTripNumber } from '../../timetable/runMatching';
import type { Schedule } from '../../timetable/Schedule';
import type { FeedBatch, VehicleUpdate } from '../FeedUpdate';
import { parseEntities, type RawBatch } from '../parseEntities';
import { localDateTimeSchema } from './fieldSchemas';
import { parseRecentTime } from './parseRecentTime';

const glanceTripSchema = z.object({
  TripNumber: idSchema,
  // An unknown position is -1, -1.
  Latitude: coordinatesSchema.shape.lat.positive(),
  Longitude: coordinatesSchema.shape.lon,
  // An unknown heading is 0.
  Course: z.number().positive().max(360).optional().catch(undefined),
  ModifiedDate: localDateTimeSchema,
});

/** Parses `ServiceataGlance`, whose positions have a heading, unlike those in GTFS-Realtime. */
export function parseGlanceTrips(batch: RawBatch, schedule: Schedule): FeedBatch<VehicleUpdate> {
  return parseEntities(batch, glanceTripSchema, (glanceTrip) => {
    const run = findRunByTripNumber(schedule, glanceTrip.TripNumber, batch.timestampMs);
    return (
      run && {
        tripId: run.trip.id,
        serviceDate: run.serviceDate,
        lat: glanceTrip.Latitude,
        lon: glanceTrip.Longitude,
        bearing: glanceTrip.Course,
        updatedAtMs: parseRecentTime(glanceTrip.ModifiedDate, schedule.timeZone, batch.timestampMs),
      }
    );
  });
}
