import { getLocalDate, HOUR_MS, MINUTE_MS } from '@departure-tracker/domain';
import type { Logger } from 'pino';

import type { FeedSource, TimetableDownload } from '../../feeds/FeedSource';
import type { RegionConfig } from '../../region/RegionConfig';
import type { Clock } from '../../time/Clock';
import type { TimetableParser } from '../Timetable';
import type { LoadedTimetable, LoadedTimetables } from './LoadedTimetables';
import { validateReplacement } from './validateReplacement';

const DOWNLOAD_INTERVAL_MS = HOUR_MS;
/** Applies after a refused download, while there is no timetable to serve. */
const URGENT_DOWNLOAD_INTERVAL_MS = 5 * MINUTE_MS;

interface DownloaderDependencies {
  feedSource: Pick<FeedSource, 'fetchTimetable'>;
  loadedTimetables: LoadedTimetables;
  region: RegionConfig;
  parseTimetable: TimetableParser;
  clock: Clock;
  logger: Logger;
}

/** Asks the operator for a new timetable, and loads it unless it is refused. */
export class TimetableDownloader {
  private lastResponseAtMs = -Infinity;

  constructor(private readonly dependencies: DownloaderDependencies) {}

  isDownloadDue(): boolean {
    const { loadedTimetables, clock } = this.dependencies;
    const hasTimetable = loadedTimetables.findNewest() !== undefined;
    const intervalMs = hasTimetable ? DOWNLOAD_INTERVAL_MS : URGENT_DOWNLOAD_INTERVAL_MS;
    return clock.getNowMs() - this.lastResponseAtMs >= intervalMs;
  }

  /**
   * Rejects when the request fails, which leaves the download due. A refused archive is only
   * logged, because an immediate retry would fetch the same bytes.
   */
  async loadLatestTimetable(signal: AbortSignal): Promise<void> {
    const { feedSource, loadedTimetables, clock, logger } = this.dependencies;
    const requestedAtMs = clock.getNowMs();
    const validators = loadedTimetables.findNewest()?.validators ?? {};
    const download = await feedSource.fetchTimetable(validators, signal);
    this.lastResponseAtMs = clock.getNowMs();
    if (!download) {
      return;
    }
    try {
      await this.loadDownload(download, requestedAtMs, signal);
    } catch (error) {
      signal.throwIfAborted();
      logger.error({ err: error }, 'Downloaded timetable refused');
    }
  }

  private async loadDownload(
    { archive, validators }: TimetableDownload,
    requestedAtMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    const { loadedTimetables, parseTimetable, region } = this.dependencies;
    const current = loadedTimetables.findNewest();
    // The process that downloaded the current timetable can have a clock that is ahead of ours.
    const downloadedAtMs = Math.max(requestedAtMs, (current?.downloadedAt.getTime() ?? 0) + 1);
    const timetable: LoadedTimetable = {
      ...(await parseTimetable(archive, region, signal)),
      downloadedAt: new Date(downloadedAtMs),
      validators,
      unsavedArchive: archive,
    };
    if (current) {
      validateReplacement(timetable, current, getLocalDate(requestedAtMs, timetable.timeZone));
    }
    loadedTimetables.mergeTimetables([timetable]);
  }
}
