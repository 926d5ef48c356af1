import { Migrator } from 'kysely';

import { migrations } from './migrations';
import { withMaintenanceDatabase } from './withMaintenanceDatabase';

/** Applies pending migrations. Kysely holds an advisory lock, so processes can start together. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceDatabase(databaseUrl, async (database) => {
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) {
      throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
    }
  });
}
