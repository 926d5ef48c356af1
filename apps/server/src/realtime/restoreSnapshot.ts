import { alignSnapshot } from './alignSnapshot';
import { findStoredSnapshot } from './snapshotRepository';
import type { SnapshotStorageDependencies } from './SnapshotStorageDependencies';

/**
 * Loads the stored snapshot into `store`. Call it before polling starts. A failure is only logged,
 * because the first polls rebuild most of the snapshot.
 */
export async function restoreSnapshot({
  database,
  store,
  clock,
  logger,
}: SnapshotStorageDependencies): Promise<void> {
  try {
    const snapshot = await findStoredSnapshot(database, clock.getNowMs());
    if (snapshot) {
      const schedule = store.findState()?.schedule;
      store.setSnapshot(schedule ? alignSnapshot(snapshot, schedule) : snapshot);
    }
  } catch (error) {
    logger.error({ err: error }, 'Snapshot restore failed');
  }
}
