import { MINUTE_MS } from '@departure-tracker/domain';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { gunzip, gzip } from 'node:zlib';

import type { Database } from '../database/Database';
import type { RealtimeSnapshot } from './RealtimeSnapshot';

const SNAPSHOT_FORMAT_VERSION = 1;
/** How far the clock of another server process can be ahead of this one's. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/**
 * Stores `snapshot` unless it is empty or the stored one is newer. One dated in the future was
 * stored before the clock was set back, and does not count as newer.
 */
export async function saveSnapshot(
  database: Database,
  snapshot: RealtimeSnapshot,
  nowMs: number,
): Promise<void> {
  if (snapshot.updatedAtMs === null) {
    return;
  }
  const updatedAt = new Date(snapshot.updatedAtMs);
  const content = await compress(serialize(snapshot));
  await database
    .insertInto('realtimeSnapshots')
    .values({ formatVersion: SNAPSHOT_FORMAT_VERSION, updatedAt, content })
    .onConflict((conflict) =>
      conflict
        .column('formatVersion')
        .doUpdateSet((builder) => ({ updatedAt, content: builder.ref('excluded.content') }))
        .where((builder) =>
          builder.or([
            builder('realtimeSnapshots.updatedAt', '<=', updatedAt),
            builder('realtimeSnapshots.updatedAt', '>', new Date(nowMs + MAX_CLOCK_SKEW_MS)),
          ]),
        ),
    )
    .execute();
}

/** Ignores a snapshot dated after `nowMs`: every new response would look older than its data. */
export async function findStoredSnapshot(
  database: Database,
  nowMs: number,
): Promise<RealtimeSnapshot | undefined> {
  const row = await database
    .selectFrom('realtimeSnapshots')
    .select('content')
    .where('formatVersion', '=', SNAPSHOT_FORMAT_VERSION)
    .where('updatedAt', '<=', new Date(nowMs))
    .executeTakeFirst();
  return row && (deserialize(await decompress(row.content)) as RealtimeSnapshot);
}
