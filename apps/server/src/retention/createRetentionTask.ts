import { HOUR_MS } from '@departure-tracker/domain';
import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Database } from '../database/Database';
import { RecurringTask } from '../tasks/RecurringTask';
import type { Clock } from '../time/Clock';
import { listRetentionRules, type RetentionRule } from './listRetentionRules';

/** Keeps each statement far below its timeout, also after a long time without retention. */
const BATCH_ROW_COUNT = 5000;

interface RetentionDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
}

/** Returns the number of deleted rows. Locked rows are left for the next run. */
async function deleteBatch(
  database: Database,
  { table, isExpired }: RetentionRule,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)}
    where ctid = any(array(
      select ctid from ${sql.table(table)}
      where ${isExpired}
      limit ${BATCH_ROW_COUNT}
      for update skip locked
    ))
  `.execute(database);
  return Number(numAffectedRows);
}

export function createRetentionTask({
  database,
  clock,
  logger,
}: RetentionDependencies): RecurringTask {
  return new RecurringTask({
    name: 'Retention',
    intervalMs: HOUR_MS,
    logger,
    runTask: async (signal) => {
      for (const rule of listRetentionRules(clock.getNowMs())) {
        let deletedCount;
        do {
          signal.throwIfAborted();
          deletedCount = await deleteBatch(database, rule);
        } while (deletedCount === BATCH_ROW_COUNT);
      }
    },
  });
}
