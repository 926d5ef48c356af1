import { idSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import { parseLocalDateTime } from '../../time/zonedTime';
import type { FeedBatch, PlatformUpdate } from '../FeedUpdate';
import { parseEntities, type RawBatch } from '../parseEntities';
import { localDateTimeSchema, platformSchema } from './fieldSchemas';

const unionDepartureSchema = z.object({
  TripNumber: idSchema,
  Time: localDateTimeSchema,
  Platform: platformSchema,
});

export function parseUnionDepartures(batch: RawBatch, timeZone: string): FeedBatch<PlatformUpdate> {
  return parseEntities(batch, unionDepartureSchema, (departure) => ({
    tripNumber: departure.TripNumber,
    departureMs: parseLocalDateTime(departure.Time, timeZone),
    platform: departure.Platform,
  }));
}
