import { SECOND_MS } from '@departure-tracker/domain';
import type { Logger } from 'pino';

import type { Database } from '../database/Database';
import type { RealtimeSnapshot } from '../realtime/RealtimeSnapshot';
import { RecurringTask } from '../tasks/RecurringTask';
import type { TransitStore } from '../transit/TransitStore';
import { listArrivalChanges } from './listArrivalChanges';
import { saveObservedArrivals } from './saveObservedArrivals';

interface ArrivalRecordingDependencies {
  database: Database;
  store: TransitStore;
  logger: Logger;
}

/**
 * Copies observed arrivals from the snapshot to PostgreSQL. The snapshot retains them for a day, so
 * a restart or a database outage shorter than that loses none.
 */
export function createArrivalRecordingTask({
  database,
  store,
  logger,
}: ArrivalRecordingDependencies): RecurringTask {
  let recordedSnapshot: RealtimeSnapshot | undefined;

  return new RecurringTask({
    name: 'Arrival recording',
    intervalMs: 15 * SECOND_MS,
    logger,
    runTask: async () => {
      const state = store.findState();
      if (state) {
        await saveObservedArrivals(database, listArrivalChanges(state, recordedSnapshot));
        recordedSnapshot = state.snapshot;
      }
    },
  });
}
