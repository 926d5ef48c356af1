import { MINUTE_MS } from '@departure-tracker/domain';
import type { Logger } from 'pino';

import type { Database } from '../database/Database';
import type { FeedSource } from '../feeds/FeedSource';
import type { RegionConfig } from '../region/RegionConfig';
import { RecurringTask } from '../tasks/RecurringTask';
import type { Clock } from '../time/Clock';
import type { TransitStore } from '../transit/TransitStore';
import { LoadedTimetables } from './refresh/LoadedTimetables';
import { TimetableDownloader } from './refresh/TimetableDownloader';
import { TimetableRepository } from './refresh/TimetableRepository';
import { TimetableSynchronizer } from './refresh/TimetableSynchronizer';
import type { TimetableParser } from './Timetable';

interface TimetableTaskDependencies {
  database: Database;
  feedSource: Pick<FeedSource, 'fetchTimetable'>;
  /** The URL or path that `feedSource` reads. Timetables stored for another one are ignored. */
  timetableSource: string;
  store: TransitStore;
  region: RegionConfig;
  parseTimetable: TimetableParser;
  clock: Clock;
  logger: Logger;
}

/** Keeps the store's schedule current: from PostgreSQL each minute, from the operator each hour. */
export function createTimetableTask(dependencies: TimetableTaskDependencies): RecurringTask {
  const { database, timetableSource, logger } = dependencies;
  const repository = new TimetableRepository(database, timetableSource);
  const loadedTimetables = new LoadedTimetables(dependencies);
  const synchronizer = new TimetableSynchronizer({ ...dependencies, loadedTimetables, repository });
  const downloader = new TimetableDownloader({ ...dependencies, loadedTimetables });

  return new RecurringTask({
    name: 'Timetable refresh',
    intervalMs: MINUTE_MS,
    logger,
    runTask: async (signal) => {
      await synchronizer.synchronizeTimetables(signal);
      if (downloader.isDownloadDue()) {
        await downloader.loadLatestTimetable(signal);
        await synchronizer.synchronizeTimetables(signal);
      }
    },
  });
}
