import { z } from 'zod';

import { describeIssues } from '../../http/describeIssues';
import { UpstreamError } from '../../http/UpstreamError';
import type { FeedRequest } from '../FeedSource';
import type { FeedUpdate } from '../FeedUpdate';
import type { RawBatch } from '../parseEntities';
import { convertEpochSeconds, epochSecondsSchema } from './fieldSchemas';
import { parseAlerts } from './parseAlerts';
import { parseTripUpdates } from './parseTripUpdates';
import { parseVehiclePositions } from './parseVehiclePositions';

export type GtfsRealtimeFeedName = 'tripUpdates' | 'vehiclePositions' | 'alerts';

const feedMessageSchema = z.object({
  header: z.object({
    incrementality: z.literal('FULL_DATASET').optional(),
    timestamp: epochSecondsSchema,
  }),
  entity: z.array(z.unknown()).default([]),
});

/**
 * Normalises a GTFS-Realtime FeedMessage from any source. `rawMessage` is a plain object with
 * camelCase names, enum names, and no property for an unset field.
 */
export function parseFeedMessage(
  feedName: GtfsRealtimeFeedName,
  rawMessage: unknown,
  { schedule, nowMs }: Omit<FeedRequest, 'signal'>,
): FeedUpdate {
  const result = feedMessageSchema.safeParse(rawMessage);
  if (!result.success) {
    throw new UpstreamError(`Invalid FeedMessage: ${describeIssues(result.error, 'message')}`);
  }
  const { header, entity: entities } = result.data;

  // One message can mix the three kinds of entity. Those of the other kinds are not errors.
  const selectBatch = (kind: 'tripUpdate' | 'vehicle' | 'alert'): RawBatch => ({
    timestampMs: convertEpochSeconds(header.timestamp) ?? nowMs,
    rawEntities: entities.filter(
      (entity) => typeof entity === 'object' && entity && kind in entity,
    ),
  });
  switch (feedName) {
    case 'tripUpdates':
      return { feedName, ...parseTripUpdates(selectBatch('tripUpdate')) };
    case 'vehiclePositions':
      return { feedName, ...parseVehiclePositions(selectBatch('vehicle')) };
    case 'alerts':
      return { feedName, ...parseAlerts(selectBatch('alert'), schedule) };
  }
}
