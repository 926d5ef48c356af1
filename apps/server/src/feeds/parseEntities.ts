import type { z } from 'zod';

import { UpstreamError } from '../http/UpstreamError';
import type { FeedBatch } from './FeedUpdate';

/** Bounds the time for which validation blocks the event loop. */
const MAX_ENTITY_COUNT = 20_000;

/** A response whose entities are not validated yet. */
export interface RawBatch {
  timestampMs: number;
  rawEntities: readonly unknown[];
}

/**
 * Validates and converts each entity separately, so that a bad one does not fail its feed. One that
 * fails `schema`, or for which `convertEntity` returns undefined, is dropped and counted.
 */
export function parseEntities<Valid, Entity>(
  { timestampMs, rawEntities }: RawBatch,
  schema: z.ZodType<Valid>,
  convertEntity: (validEntity: Valid) => Entity | undefined,
): FeedBatch<Entity> {
  if (rawEntities.length > MAX_ENTITY_COUNT) {
    throw new UpstreamError(
      `A response must have at most ${MAX_ENTITY_COUNT} entities; received ${rawEntities.length}`,
    );
  }
  const entities = rawEntities
    .map((rawEntity) => {
      const result = schema.safeParse(rawEntity);
      return result.success ? convertEntity(result.data) : undefined;
    })
    .filter((entity) => entity !== undefined);
  return { timestampMs, entities, droppedCount: rawEntities.length - entities.length };
}
