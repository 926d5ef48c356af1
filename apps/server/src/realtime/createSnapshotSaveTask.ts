import { SECOND_MS } from '@departure-tracker/domain';

import { RecurringTask } from '../tasks/RecurringTask';
import { saveSnapshot } from './snapshotRepository';
import type { SnapshotStorageDependencies } from './SnapshotStorageDependencies';

/** Well inside the 2 minutes in which a restarted server can still observe an arrival. */
const SAVE_INTERVAL_MS = 30 * SECOND_MS;

export function createSnapshotSaveTask({
  database,
  store,
  clock,
  logger,
}: SnapshotStorageDependencies): RecurringTask {
  return new RecurringTask({
    name: 'Snapshot save',
    intervalMs: SAVE_INTERVAL_MS,
    logger,
    runTask: () => saveSnapshot(database, store.getSnapshot(), clock.getNowMs()),
  });
}
