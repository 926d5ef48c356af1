import { acquireAdvisoryLock } from '../database/acquireAdvisoryLock';
import type { Database } from '../database/Database';
import { type Credentials, verifySecret } from './Credentials';
import { findTombstone } from './tombstones';

type StoredInstallation =
  | { state: 'absent' }
  | { state: 'deleted' }
  | { state: 'registered'; revision: number; contentHash: Buffer; pushToken: string | null };

/**
 * Waits for other writes to the installation, verifies the secret and returns what is stored.
 * The lock is advisory because a first `PUT` has no row to lock.
 */
export async function lockInstallation(
  transaction: Database,
  credentials: Credentials,
): Promise<StoredInstallation> {
  const { installId } = credentials;
  await acquireAdvisoryLock(transaction, 'installation', installId);

  const installation = await transaction
    .selectFrom('installations')
    .select(['secretHash', 'revision', 'contentHash', 'pushToken'])
    .where('installId', '=', installId)
    .forKeyShare() // Retention skips a locked row.
    .executeTakeFirst();
  if (installation) {
    verifySecret(credentials, installation.secretHash);
    return { state: 'registered', ...installation };
  }

  const tombstone = await findTombstone(transaction, installId);
  if (tombstone) {
    verifySecret(credentials, tombstone.secretHash);
    return { state: 'deleted' };
  }
  return { state: 'absent' };
}
