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

/** Ends the retries while there is a timetable to serve, since each can transfer the whole zip. */
const MAX_ATTEMPT_COUNT = 4;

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
  private lastCheckAtMs = -Infinity;
  private failureCount = 0;

  constructor(private readonly dependencies: DownloaderDependencies) {}

  isDownloadDue(): boolean {
    const { loadedTimetables, clock } = this.dependencies;
    const hasTimetable = loadedTimetables.findNewest() !== undefined;
    const intervalMs = hasTimetable ? DOWNLOAD_INTERVAL_MS : URGENT_DOWNLOAD_INTERVAL_MS;
    return clock.getNowMs() - this.lastCheckAtMs >= intervalMs;
  }

  /**
   * Rejects when the request fails, so that the task retries with backoff. A refused archive is
   * only logged, because an immediate retry would fetch the same bytes.
   */
  async loadLatestTimetable(signal: AbortSignal): Promise<void> {
    const { clock, logger } = this.dependencies;
    const requestedAtMs = clock.getNowMs();
    const download = await this.fetchChangedArchive(signal);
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

  private async fetchChangedArchive(signal: AbortSignal): Promise<TimetableDownload | undefined> {
    const { feedSource, loadedTimetables } = this.dependencies;
    const current = loadedTimetables.findNewest();
    try {
      const download = await feedSource.fetchTimetable(current?.validators ?? {}, signal);
      this.finishCheck();
      return download;
    } catch (error) {
      this.failureCount += 1;
      if (current && this.failureCount >= MAX_ATTEMPT_COUNT) {
        this.finishCheck();
      }
      throw error;
    }
  }

  private finishCheck(): void {
    this.lastCheckAtMs = this.dependencies.clock.getNowMs();
    this.failureCount = 0;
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
