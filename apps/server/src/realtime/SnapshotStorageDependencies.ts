import type { Logger } from 'pino';

import type { Database } from '../database/Database';
import type { Clock } from '../time/Clock';
import type { TransitStore } from '../transit/TransitStore';

export interface SnapshotStorageDependencies {
  database: Database;
  store: TransitStore;
  clock: Clock;
  logger: Logger;
}
