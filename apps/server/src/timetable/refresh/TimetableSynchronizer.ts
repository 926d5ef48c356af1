import type { Logger } from 'pino';

import type { RegionConfig } from '../../region/RegionConfig';
import type { Clock } from '../../time/Clock';
import type { Timetable, TimetableParser } from '../Timetable';
import type { TimetableRecord } from '../TimetableTables';
import {
  getFirstNeededDate,
  type LoadedTimetable,
  type LoadedTimetables,
} from './LoadedTimetables';
import type { TimetableRepository } from './TimetableRepository';

interface SynchronizerDependencies {
  repository: TimetableRepository;
  loadedTimetables: LoadedTimetables;
  region: RegionConfig;
  parseTimetable: TimetableParser;
  clock: Clock;
  logger: Logger;
}

/** Exchanges timetables with PostgreSQL, and thereby with other processes and later starts. */
export class TimetableSynchronizer {
  /** Stored archives that this release, or this region file, cannot use. Each is tried once. */
  private readonly refusedVersions = new Set<string>();

  constructor(private readonly dependencies: SynchronizerDependencies) {}

  /** Logs a database failure instead of rejecting, so that downloads are served during an outage. */
  async synchronizeTimetables(signal: AbortSignal): Promise<void> {
    const { repository, clock, logger } = this.dependencies;
    try {
      await this.saveDownloads();
      const records = await repository.listRecords(clock.getNowMs());
      await this.loadRecords(records, signal);
      await this.deleteUnneededRecords(records);
    } catch (error) {
      signal.throwIfAborted();
      logger.error({ err: error }, 'Synchronization of stored timetables failed');
    }
  }

  private async saveDownloads(): Promise<void> {
    const { repository, loadedTimetables } = this.dependencies;
    for (const timetable of loadedTimetables.listTimetables()) {
      if (timetable.unsavedArchive) {
        await repository.saveArchive(timetable, timetable.unsavedArchive);
        timetable.unsavedArchive = undefined;
      }
    }
  }

  private async loadRecords(records: TimetableRecord[], signal: AbortSignal): Promise<void> {
    const { loadedTimetables } = this.dependencies;
    const storedTimetables: LoadedTimetable[] = [];
    for (const record of records) {
      const timetable =
        loadedTimetables.findByVersion(record.version) ??
        (await this.parseStoredArchive(record.version, signal));
      if (timetable) {
        const { downloadedAt, validators } = record;
        storedTimetables.push({ ...timetable, downloadedAt, validators });
      }
    }
    loadedTimetables.mergeTimetables(storedTimetables);
  }

  private async parseStoredArchive(
    version: string,
    signal: AbortSignal,
  ): Promise<Timetable | undefined> {
    const { repository, parseTimetable, region, logger } = this.dependencies;
    if (this.refusedVersions.has(version)) {
      return undefined;
    }
    const archive = await repository.readArchive(version);
    try {
      return await parseTimetable(archive, region, signal);
    } catch (error) {
      signal.throwIfAborted();
      this.refusedVersions.add(version);
      logger.error({ err: error, version }, 'Stored timetable refused');
      return undefined;
    }
  }

  private async deleteUnneededRecords(records: TimetableRecord[]): Promise<void> {
    const { repository, loadedTimetables, clock } = this.dependencies;
    const newest = loadedTimetables.findNewest();
    if (!newest) {
      return;
    }
    for (const record of records) {
      const isOlder = record.downloadedAt < newest.downloadedAt;
      if (isOlder && !loadedTimetables.findByVersion(record.version)) {
        await repository.deleteArchive(record);
      }
    }
    const firstNeededDate = getFirstNeededDate(clock.getNowMs(), newest.timeZone);
    await repository.deleteOtherSourcesEndedBefore(firstNeededDate);
  }
}
