import { type RawBuilder, sql } from 'kysely';
import { randomBytes } from 'node:crypto';

import { getDevDatabaseUrl } from '../../dev/getDevDatabaseUrl';
import { createDatabase } from '../../src/database/createDatabase';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { withMaintenanceDatabase } from '../../src/database/withMaintenanceDatabase';

function executeStatement(statement: RawBuilder<unknown>) {
  return withMaintenanceDatabase(getDevDatabaseUrl('postgres'), (database) =>
    statement.execute(database),
  );
}

/** Creates a temporary, migrated database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const databaseName = `departure_tracker_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = getDevDatabaseUrl(databaseName);
  await executeStatement(sql`create database ${sql.raw(databaseName)}`);
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);

  async function dropDatabase() {
    await database.destroy();
    await executeStatement(sql`drop database ${sql.raw(databaseName)} with (force)`);
  }

  return { database, databaseUrl, dropDatabase };
}
