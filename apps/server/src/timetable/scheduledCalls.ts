import { type BoardKind, SECOND_MS } from '@departure-tracker/domain';

import { getItem } from '../collections/getItem';
import { sliceByTime } from '../time/sliceByTime';
import type { TimeRange } from '../time/TimeRange';
import type { Schedule, ScheduledCall, ScheduledRun } from './Schedule';
import type { Call } from './Timetable';

export function getCall(run: ScheduledRun, callIndex: number): Call {
  return getItem(run.trip.pattern.calls, callIndex);
}

/** Of the stops that a call merges, returns the one that gives it its times. */
export function getStopId(run: ScheduledRun, call: Call): string {
  return getItem(run.trip.pattern.patternStops, call.patternStopIndex).stopId;
}

export function getLastCallIndex(run: ScheduledRun): number {
  return run.trip.pattern.calls.length - 1;
}

export function getScheduledArrivalMs(run: ScheduledRun, callIndex: number): number {
  return run.startMs + getCall(run, callIndex).arrivalOffsetSeconds * SECOND_MS;
}

export function getScheduledDepartureMs(run: ScheduledRun, callIndex: number): number {
  return run.startMs + getCall(run, callIndex).departureOffsetSeconds * SECOND_MS;
}

/** Lists a station's departures or arrivals of every service date, by time and then by run key. */
export function listScheduledCalls(
  schedule: Schedule,
  stationId: string,
  kind: BoardKind,
  range: TimeRange,
): ScheduledCall[] {
  let scheduledCalls: ScheduledCall[] = [];
  for (const serviceDay of schedule.listServiceDays(range.fromMs, range.toMs)) {
    const callsOfDay =
      kind === 'departures'
        ? serviceDay.listDepartures(stationId)
        : serviceDay.listArrivals(stationId);
    scheduledCalls = scheduledCalls.concat(sliceByTime(callsOfDay, range, ({ timeMs }) => timeMs));
  }
  // Service days overlap after midnight.
  return scheduledCalls.sort((first, second) => first.timeMs - second.timeMs);
}
