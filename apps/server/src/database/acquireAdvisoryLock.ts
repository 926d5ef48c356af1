import { sql } from 'kysely';

import type { Database } from './Database';

/** A transaction takes at most one lock of each class, in this order, so none can deadlock. */
const LOCK_CLASS_IDS = { installation: 1, pushToken: 2, notificationLog: 3 };

/** Waits for a lock that every process shares, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Database,
  lockClass: keyof typeof LOCK_CLASS_IDS,
  key = '',
): Promise<void> {
  const classId = LOCK_CLASS_IDS[lockClass];
  await sql`select pg_advisory_xact_lock(${classId}, hashtext(${key}))`.execute(transaction);
}
