import { idSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import { parseLocalDateTime } from '../../time/zonedTime';
import type { FeedBatch, PlatformUpdate } from '../FeedUpdate';
import { parseEntities, type RawBatch } from '../parseEntities';
import { localDateTimeSchema, platformSchema } from './fieldSchemas';

const nextServiceSchema = z.object({
  TripNumber: idSchema,
  ScheduledDepartureTime: localDateTimeSchema,
  ScheduledPlatform: platformSchema,
  ActualPlatform: platformSchema,
});

export function parseNextServices(batch: RawBatch, timeZone: string): FeedBatch<PlatformUpdate> {
  return parseEntities(batch, nextServiceSchema, (service) => ({
    tripNumber: service.TripNumber,
    departureMs: parseLocalDateTime(service.ScheduledDepartureTime, timeZone),
    platform: service.ActualPlatform ?? service.ScheduledPlatform,
  }));
}
