import type { CalendarDate, Line, Station } from '@departure-tracker/domain';

import type { Trip } from './Timetable';

/** A trip on one service date. One `ServiceDay` has one object per run. */
export interface ScheduledRun {
  /** `${serviceDate}/${trip.id}`; indexes the run's live data. */
  key: string;
  trip: Trip;
  serviceDate: CalendarDate;
  /** The instant from which the offsets of `trip.pattern` count. */
  startMs: number;
  /** The same vehicle's preceding run, by `block_id`. It can end at another station. */
  previousRun: ScheduledRun | null;
}

export interface ScheduledCall {
  run: ScheduledRun;
  /** Index in `run.trip.pattern.calls`. */
  callIndex: number;
  /** The departure in a list of departures, the arrival in a list of arrivals. */
  timeMs: number;
}

export interface ServiceDay {
  serviceDate: CalendarDate;
  /** Noon minus 12 hours in the agency's time zone. */
  startMs: number;
  /** The last scheduled arrival, or `startMs` when nothing runs. */
  endMs: number;
  /** Ordered by start time. */
  runs: readonly ScheduledRun[];
  findRun: (tripId: string) => ScheduledRun | undefined;
  listRunsByTripNumber: (tripNumber: string) => readonly ScheduledRun[];
  /** Ordered by start time. */
  listRunsByLine: (lineId: string) => readonly ScheduledRun[];
  /** Calls where a rider can board, ordered by `timeMs` and then by run key. */
  listDepartures: (stationId: string) => readonly ScheduledCall[];
  /** Calls where a rider can alight, ordered by `timeMs` and then by run key. */
  listArrivals: (stationId: string) => readonly ScheduledCall[];
}

/** The stored timetables as one. Each service date uses the newest timetable that covers it. */
export interface Schedule {
  /** The version of the newest timetable. */
  version: string;
  timeZone: string;
  lastServiceDate: CalendarDate;
  hubStationId: string;
  stations: readonly Station[];
  lines: readonly Line[];
  /** Resolves the id of any stop in a station. */
  findStation: (stopId: string) => Station | undefined;
  findLine: (lineId: string) => Line | undefined;
  linesByRouteId: ReadonlyMap<string, Line>;
  /** Returns the `Line.corridor` of every line that calls at a station on any date. */
  getCorridors: (stationId: string) => ReadonlySet<string>;
  /** Returns undefined when no timetable covers `serviceDate`. */
  findServiceDay: (serviceDate: CalendarDate) => ServiceDay | undefined;
  /** Lists, in date order, the days whose `startMs` to `endMs` overlaps `fromMs` to `toMs`. */
  listServiceDays: (fromMs: number, toMs: number) => ServiceDay[];
}
