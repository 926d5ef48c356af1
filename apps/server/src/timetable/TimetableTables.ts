import type { CacheValidators } from '../feeds/FeedSource';
import type { ServiceDateRange } from './ServiceCalendar';

/** What is stored about a downloaded archive. */
export interface TimetableRecord extends ServiceDateRange {
  version: string;
  /** Orders the timetables of one source. */
  downloadedAt: Date;
  validators: CacheValidators;
}

export interface TimetableTables {
  timetables: TimetableRecord & {
    /** A hash of the archive's URL or path. The URL itself can contain a key. */
    sourceHash: string;
    /** The GTFS zip as downloaded, so that a new release or region file can parse it again. */
    archive: Buffer;
  };
}
