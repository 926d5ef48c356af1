import { idSchema } from '@departure-tracker/domain';
import { z } from 'zod';

import type { CancellationUpdate, FeedBatch } from '../FeedUpdate';
import { parseEntities, type RawBatch } from '../parseEntities';
import { createListSchema } from './fieldSchemas';

const flagSchema = z.stringbool({ truthy: ['1'], falsy: ['0'] });

const exceptionSchema = z.object({
  TripNumber: idSchema,
  IsCancelled: flagSchema,
  Stop: createListSchema(z.object({ Code: z.string(), IsCancelled: flagSchema })),
});

export function parseExceptions(batch: RawBatch): FeedBatch<CancellationUpdate> {
  return parseEntities(batch, exceptionSchema, (exception) => ({
    tripNumber: exception.TripNumber,
    isCancelled: exception.IsCancelled,
    skippedStopIds: exception.Stop.filter((stop) => stop.IsCancelled).map((stop) => stop.Code),
  }));
}
