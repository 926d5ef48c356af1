import { type CalendarDate, SECOND_MS } from '@departure-tracker/domain';
import type { LRUCache } from 'lru-cache';
import { randomBytes } from 'node:crypto';

import { getOrInsert } from '../collections/getOrInsert';
import { groupBy } from '../collections/groupBy';
import { getServiceDayStartMs } from '../time/zonedTime';
import { getRunEndMs } from './getRunEndMs';
import type { ScheduledCall, ScheduledRun, ServiceDay } from './Schedule';
import { isServiceActive } from './ServiceCalendar';
import type { Service, Timetable, Trip } from './Timetable';

/** Shared by the days of a schedule, so that one limit applies to them all. */
export type CallListCache = LRUCache<string, readonly ScheduledCall[]>;

/** The fields of a `Call` that each kind of list reads. */
const CALL_FIELDS = {
  departures: { isListed: 'canBoard', offsetSeconds: 'departureOffsetSeconds' },
  arrivals: { isListed: 'canAlight', offsetSeconds: 'arrivalOffsetSeconds' },
} as const;

function createLazyGetter<Value>(computeValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= computeValue());
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function listTrips({ templatesByTripId }: Service): Trip[] {
  return Array.from(templatesByTripId, ([id, template]) => ({ id, ...template }));
}

/** Lists the runs of `serviceDate` by start time, each linked to the one before it in its block. */
function listRuns(
  timetable: Timetable,
  serviceDate: CalendarDate,
  dayStartMs: number,
): ScheduledRun[] {
  const lastRunsByBlockId = new Map<string, ScheduledRun>();
  return timetable.services
    .filter((service) => isServiceActive(service.calendar, serviceDate))
    .flatMap(listTrips)
    .sort((a, b) => a.startSeconds - b.startSeconds || compareText(a.id, b.id))
    .map((trip) => {
      const run: ScheduledRun = {
        key: `${serviceDate}/${trip.id}`,
        trip,
        serviceDate,
        startMs: dayStartMs + trip.startSeconds * SECOND_MS,
        previousRun: null,
      };
      if (trip.blockId !== null) {
        run.previousRun = lastRunsByBlockId.get(trip.blockId) ?? null;
        lastRunsByBlockId.set(trip.blockId, run);
      }
      return run;
    });
}

/** Builds each index on first use: most days are only searched at one station. */
export function buildServiceDay(
  timetable: Timetable,
  serviceDate: CalendarDate,
  callListCache: CallListCache,
): ServiceDay {
  const startMs = getServiceDayStartMs(serviceDate, timetable.timeZone);
  const runs = listRuns(timetable, serviceDate, startMs);
  const getRunsByTripId = createLazyGetter(() => new Map(runs.map((run) => [run.trip.id, run])));
  const getRunsByTripNumber = createLazyGetter(() => groupBy(runs, (run) => run.trip.tripNumber));
  const getRunsByLineId = createLazyGetter(() => groupBy(runs, (run) => run.trip.line.id));
  const getRunsByPattern = createLazyGetter(() => groupBy(runs, (run) => run.trip.pattern));
  // A day that is evicted and built again must not get calls that refer to its former runs.
  const cacheKeyPrefix = randomBytes(8).toString('hex');

  function buildCallList(kind: keyof typeof CALL_FIELDS, stationId: string): ScheduledCall[] {
    const fields = CALL_FIELDS[kind];
    const scheduledCalls: ScheduledCall[] = [];
    for (const pattern of timetable.patternsByStationId.get(stationId) ?? []) {
      for (const run of getRunsByPattern().get(pattern) ?? []) {
        pattern.calls.forEach((call, callIndex) => {
          if (call.stationId === stationId && call[fields.isListed]) {
            const timeMs = run.startMs + call[fields.offsetSeconds] * SECOND_MS;
            scheduledCalls.push({ run, callIndex, timeMs });
          }
        });
      }
    }
    return scheduledCalls.sort((a, b) => a.timeMs - b.timeMs || compareText(a.run.key, b.run.key));
  }

  function listCalls(kind: keyof typeof CALL_FIELDS, stationId: string): readonly ScheduledCall[] {
    const cacheKey = `${cacheKeyPrefix}/${kind}/${stationId}`;
    return getOrInsert(callListCache, cacheKey, () => buildCallList(kind, stationId));
  }

  return {
    serviceDate,
    startMs,
    endMs: runs.reduce((endMs, run) => Math.max(endMs, getRunEndMs(run)), startMs),
    runs,
    findRun: (tripId) => getRunsByTripId().get(tripId),
    listRunsByTripNumber: (tripNumber) => getRunsByTripNumber().get(tripNumber) ?? [],
    listRunsByLine: (lineId) => getRunsByLineId().get(lineId) ?? [],
    listDepartures: (stationId) => listCalls('departures', stationId),
    listArrivals: (stationId) => listCalls('arrivals', stationId),
  };
}
