import type { Database } from '../database/Database';
import type { Credentials } from './Credentials';
import { lockInstallation } from './lockInstallation';
import { insertTombstone } from './tombstones';

/**
 * Removes the installation and, by cascade, every row that references it. An absent installation
 * gets a tombstone too, because its first `PUT` may still be in flight.
 */
export function deleteInstallation(
  database: Database,
  credentials: Credentials,
  nowMs: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const stored = await lockInstallation(transaction, credentials);
    if (stored.state === 'deleted') {
      return;
    }
    await transaction
      .deleteFrom('installations')
      .where('installId', '=', credentials.installId)
      .execute();
    await insertTombstone(transaction, credentials, nowMs);
  });
}
