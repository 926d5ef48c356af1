import { getDevDatabaseUrl } from '../../dev/getDevDatabaseUrl';
import { withMaintenanceDatabase } from '../../src/database/withMaintenanceDatabase';
import { exitWithError } from '../../src/monitoring/exitWithError';

/** Ends the run with one line when PostgreSQL is unreachable, instead of failing every test. */
export default async function globalSetup() {
  try {
    await withMaintenanceDatabase(getDevDatabaseUrl('postgres'), () => Promise.resolve());
  } catch (error) {
    exitWithError(error);
  }
}
