import { addDays, type CalendarDate, DAY_MS, HOUR_MS } from '@departure-tracker/domain';
import { LRUCache } from 'lru-cache';

import { getItem } from '../collections/getItem';
import { buildServiceDay, type CallListCache } from './buildServiceDay';
import type { Schedule, ServiceDay } from './Schedule';
import { isDateInRange } from './ServiceCalendar';
import type { Timetable } from './Timetable';

/** Exceeds the 90 days that one search for a favourite can scan. */
const MAX_CACHED_DAY_COUNT = 128;
/** Applies to networks over 10 times the size of GO. A run takes about 300 bytes. */
const MAX_CACHED_RUN_COUNT = 2_000_000;
/** About 40 MB. All departures and arrivals of one GO weekday are 60,000 calls. */
const MAX_CACHED_CALL_COUNT = 500_000;
/** Time zones are at most this far from UTC. */
const MAX_UTC_OFFSET_MS = 15 * HOUR_MS;
/** The import refuses later times. */
const MAX_SERVICE_DAY_LENGTH_MS = 48 * HOUR_MS;

/** Counts the days since 1970-01-01. Date arithmetic on text is too slow for every request. */
function getEpochDay(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function mergeCorridors(timetables: readonly Timetable[], stationId: string): Set<string> {
  return new Set(
    timetables.flatMap((timetable) => [...(timetable.corridorsByStationId.get(stationId) ?? [])]),
  );
}

/** Combines one or more `timetables`, given oldest first. Service days are built on first use. */
export function buildSchedule(timetables: readonly Timetable[]): Schedule {
  const { version, timeZone, hubStationId } = getItem(timetables, timetables.length - 1);
  const lastServiceDate = timetables
    .map((timetable) => timetable.lastServiceDate)
    .reduce((latest, date) => (date > latest ? date : latest));
  const firstEpochDay = Math.min(
    ...timetables.map((timetable) => getEpochDay(timetable.firstServiceDate)),
  );
  const lastEpochDay = getEpochDay(lastServiceDate);

  // Older runs need their stations and lines too. Of equal keys, the newest wins.
  const stationsById = indexById(timetables.flatMap((timetable) => timetable.stations));
  const linesById = indexById(timetables.flatMap((timetable) => timetable.lines));
  const stationsByStopId = new Map(
    timetables.flatMap((timetable) => [...timetable.stationsByStopId]),
  );
  const linesByRouteId = new Map(timetables.flatMap((timetable) => [...timetable.linesByRouteId]));
  const corridorsByStationId = new Map(
    Array.from(stationsById.keys(), (id) => [id, mergeCorridors(timetables, id)]),
  );

  const serviceDayCache = new LRUCache<number, ServiceDay>({
    max: MAX_CACHED_DAY_COUNT,
    maxSize: MAX_CACHED_RUN_COUNT,
    sizeCalculation: (serviceDay) => serviceDay.runs.length + 1,
  });
  const callListCache: CallListCache = new LRUCache({
    maxSize: MAX_CACHED_CALL_COUNT,
    sizeCalculation: (calls) => calls.length + 1,
  });

  function findServiceDayByEpochDay(epochDay: number): ServiceDay | undefined {
    const cachedServiceDay = serviceDayCache.get(epochDay);
    if (cachedServiceDay || !(firstEpochDay <= epochDay && epochDay <= lastEpochDay)) {
      return cachedServiceDay;
    }
    const serviceDate = addDays('1970-01-01', epochDay);
    const timetable = timetables.findLast((candidate) => isDateInRange(serviceDate, candidate));
    if (!timetable) {
      return undefined;
    }
    const serviceDay = buildServiceDay(timetable, serviceDate, callListCache);
    serviceDayCache.set(epochDay, serviceDay);
    return serviceDay;
  }

  function listServiceDays(fromMs: number, toMs: number): ServiceDay[] {
    const earliestMidnightMs = fromMs - MAX_SERVICE_DAY_LENGTH_MS - MAX_UTC_OFFSET_MS;
    const fromEpochDay = Math.max(firstEpochDay, Math.ceil(earliestMidnightMs / DAY_MS));
    const toEpochDay = Math.min(lastEpochDay, Math.floor((toMs + MAX_UTC_OFFSET_MS) / DAY_MS));
    const serviceDays: ServiceDay[] = [];
    for (let epochDay = fromEpochDay; epochDay <= toEpochDay; epochDay += 1) {
      const serviceDay = findServiceDayByEpochDay(epochDay);
      if (serviceDay && serviceDay.startMs <= toMs && serviceDay.endMs >= fromMs) {
        serviceDays.push(serviceDay);
      }
    }
    return serviceDays;
  }

  return {
    version,
    timeZone,
    lastServiceDate,
    hubStationId,
    stations: [...stationsById.values()],
    lines: [...linesById.values()],
    findStation: (stopId) => stationsByStopId.get(stopId),
    findLine: (lineId) => linesById.get(lineId),
    linesByRouteId,
    getCorridors: (stationId) => corridorsByStationId.get(stationId) ?? new Set(),
    findServiceDay: (serviceDate) => findServiceDayByEpochDay(getEpochDay(serviceDate)),
    listServiceDays,
  };
}
