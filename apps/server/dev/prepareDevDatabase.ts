import { sql } from 'kysely';
import { escapeIdentifier } from 'pg';

import { migrateDatabase } from '../src/database/migrateDatabase';
import { withMaintenanceDatabase } from '../src/database/withMaintenanceDatabase';
import { getDevDatabaseUrl } from './getDevDatabaseUrl';

function createDatabaseIfMissing(databaseName: string): Promise<void> {
  return withMaintenanceDatabase(getDevDatabaseUrl('postgres'), async (database) => {
    const { rows } = await sql`select from pg_database where datname = ${databaseName}`.execute(
      database,
    );
    if (rows.length === 0) {
      // sql.id would convert the name to snake_case.
      await sql.raw(`create database ${escapeIdentifier(databaseName)}`).execute(database);
    }
  });
}

/**
 * Creates and migrates the dev database, and deletes its transit data: DEV_START_TIME can move the
 * clock back, and stored data is replaced only by newer data.
 */
export async function prepareDevDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(decodeURI(new URL(databaseUrl).pathname.slice(1)));
  await migrateDatabase(databaseUrl);
  await withMaintenanceDatabase(databaseUrl, async (database) => {
    await database.deleteFrom('realtimeSnapshots').execute();
    await database.deleteFrom('timetables').execute();
  });
}
