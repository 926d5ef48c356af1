import { SECOND_MS } from '@departure-tracker/domain';
import { setTimeout } from 'node:timers/promises';

import type { Database } from '../database/Database';
import type { FeedName } from '../feeds/FeedUpdate';
import type { HttpServer } from '../http/HttpServer';
import type { TransitStore } from '../transit/TransitStore';
import { buildHealth } from './buildHealth';
import { healthSchema } from './healthSchema';

/** A hung database must not fail the probe of a process that still serves boards. */
const DATABASE_TIMEOUT_MS = SECOND_MS;

interface HealthDependencies {
  database: Database;
  store: TransitStore;
  feedNames: readonly FeedName[];
}

async function getOutboxDepth(database: Database): Promise<number> {
  const { rowCount } = await database
    .selectFrom('pushOutbox')
    .select(database.fn.countAll().as('rowCount'))
    .executeTakeFirstOrThrow();
  return Number(rowCount);
}

export function registerHealthRoutes(
  server: HttpServer,
  { database, store, feedNames }: HealthDependencies,
): void {
  const schema = {
    summary: 'State of the timetable, the feeds and the database; 503 until a timetable is loaded',
    response: { 200: healthSchema, 503: healthSchema },
  };
  server.get('/health', { schema }, async (_request, reply) => {
    const outboxDepth = await Promise.race([
      getOutboxDepth(database).catch(() => null),
      setTimeout(DATABASE_TIMEOUT_MS, null, { ref: false }),
    ]);
    const health = buildHealth(store.findState(), feedNames, outboxDepth);
    return reply.code(health.status === 'starting' ? 503 : 200).send(health);
  });
}
