import { MINUTE_MS } from '@departure-tracker/domain';
import { sql } from 'kysely';

import { describeError } from '../monitoring/describeError';
import { createDatabase } from './createDatabase';
import type { Database } from './Database';

/** Long enough to build an index, or to wait while another process builds it. */
const MAINTENANCE_TIMEOUT_MS = 10 * MINUTE_MS;

/** Runs schema changes on connections of their own, which are closed afterwards. */
export async function withMaintenanceDatabase(
  databaseUrl: string,
  runStatements: (database: Database) => Promise<unknown>,
): Promise<void> {
  const database = createDatabase(databaseUrl, MAINTENANCE_TIMEOUT_MS);
  try {
    await sql`select 1`.execute(database).catch((error: unknown) => {
      throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${describeError(error)}`);
    });
    await runStatements(database);
  } finally {
    await database.destroy();
  }
}
