import { addDays, type CalendarDate, getLocalDate } from '@departure-tracker/domain';
import type { Logger } from 'pino';

import type { Clock } from '../../time/Clock';
import type { TransitStore } from '../../transit/TransitStore';
import { buildSchedule } from '../buildSchedule';
import type { Timetable } from '../Timetable';
import type { TimetableRecord } from '../TimetableTables';
import { selectNeededTimetables } from './selectNeededTimetables';

export interface LoadedTimetable extends Timetable, TimetableRecord {
  /** Set from the download until PostgreSQL has stored it. */
  unsavedArchive?: Buffer;
}

/** Yesterday, whose runs can still be under way. */
export function getFirstNeededDate(nowMs: number, timeZone: string): CalendarDate {
  return addDays(getLocalDate(nowMs, timeZone), -1);
}

/** The timetables that this process serves. Keeps the store's schedule equal to them. */
export class LoadedTimetables {
  /** Oldest first. */
  private timetables: readonly LoadedTimetable[] = [];

  constructor(
    private readonly dependencies: { store: TransitStore; clock: Clock; logger: Logger },
  ) {}

  listTimetables(): readonly LoadedTimetable[] {
    return this.timetables;
  }

  findNewest(): LoadedTimetable | undefined {
    return this.timetables.at(-1);
  }

  findByVersion(version: string): LoadedTimetable | undefined {
    return this.timetables.find((timetable) => timetable.version === version);
  }

  /** Adds `addedTimetables`, replacing equal versions, and drops those that are no longer needed. */
  mergeTimetables(addedTimetables: readonly LoadedTimetable[]): void {
    const { store, clock, logger } = this.dependencies;
    const timetablesByVersion = new Map(
      [...this.timetables, ...addedTimetables].map((timetable) => [timetable.version, timetable]),
    );
    const sortedTimetables = [...timetablesByVersion.values()].sort(
      (a, b) => a.downloadedAt.getTime() - b.downloadedAt.getTime(),
    );
    const newest = sortedTimetables.at(-1);
    if (!newest) {
      return;
    }

    const previousVersions = this.listVersions();
    const firstNeededDate = getFirstNeededDate(clock.getNowMs(), newest.timeZone);
    this.timetables = selectNeededTimetables(sortedTimetables, firstNeededDate);
    const versions = this.listVersions();
    if (versions.join() !== previousVersions.join()) {
      const schedule = buildSchedule(this.timetables);
      store.setSchedule(schedule);
      logger.info(
        {
          versions,
          lastServiceDate: schedule.lastServiceDate,
          omittedRouteIds: newest.omittedRouteIds,
        },
        'Timetable loaded',
      );
    }
  }

  private listVersions(): string[] {
    return this.timetables.map((timetable) => timetable.version);
  }
}
