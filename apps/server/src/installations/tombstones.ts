import { hash } from 'node:crypto';

import type { Database } from '../database/Database';
import type { Credentials } from './Credentials';

// A tombstone stops a delayed PUT from restoring a deleted installation. It holds only hashes.

function hashInstallId(installId: string): Buffer {
  return hash('sha256', installId, 'buffer');
}

export function findTombstone(
  database: Database,
  installId: string,
): Promise<{ secretHash: Buffer } | undefined> {
  return database
    .selectFrom('installationTombstones')
    .select('secretHash')
    .where('installIdHash', '=', hashInstallId(installId))
    .executeTakeFirst();
}

export async function insertTombstone(
  database: Database,
  { installId, secretHash }: Credentials,
  nowMs: number,
): Promise<void> {
  await database
    .insertInto('installationTombstones')
    .values({ installIdHash: hashInstallId(installId), secretHash, deletedAt: new Date(nowMs) })
    .execute();
}
