import { coordinatesSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import type { FeedBatch, VehicleUpdate } from '../FeedUpdate';
import { parseEntities, type RawBatch } from '../parseEntities';
import {
  convertEpochSeconds,
  epochSecondsSchema,
  tripDescriptorSchema,
  vehicleDescriptorSchema,
} from './fieldSchemas';

const vehicleEntitySchema = z.object({
  vehicle: z.object({
    trip: tripDescriptorSchema,
    vehicle: vehicleDescriptorSchema,
    position: z.object({
      latitude: coordinatesSchema.shape.lat,
      longitude: coordinatesSchema.shape.lon,
      bearing: z.number().min(0).max(360).optional().catch(undefined),
    }),
    timestamp: epochSecondsSchema,
  }),
});

export function parseVehiclePositions(batch: RawBatch): FeedBatch<VehicleUpdate> {
  return parseEntities(
    batch,
    vehicleEntitySchema,
    ({ vehicle: { trip, vehicle, position, timestamp } }) => ({
      tripId: trip.tripId,
      serviceDate: trip.startDate,
      vehicleId: vehicle?.id,
      lat: position.latitude,
      lon: position.longitude,
      bearing: position.bearing,
      updatedAtMs: convertEpochSeconds(timestamp) ?? batch.timestampMs,
    }),
  );
}
