import type { Line, Station } from '@departure-tracker/domain';

import type { RegionConfig } from '../region/RegionConfig';
import type { ServiceCalendar, ServiceDateRange } from './ServiceCalendar';

/** One row of stop_times.txt. Offsets count from `Trip.startSeconds`. */
export interface PatternStop {
  stopId: string;
  stopSequence: number;
  arrivalOffsetSeconds: number;
  departureOffsetSeconds: number;
}

/** One visit to a station. Consecutive stops inside a station make one call. */
export interface Call {
  stationId: string;
  /** The stop's label where it differs from the station's name, such as "Bus terminal". */
  stopName: string | null;
  /** The timetable's `platform_code`. */
  platform: string | null;
  /** Index in `StopPattern.patternStops` of the stop that gives this call its times. */
  patternStopIndex: number;
  arrivalOffsetSeconds: number;
  departureOffsetSeconds: number;
  /** False at the last call and where `pickup_type` is 1. */
  canBoard: boolean;
  /** False at the first call and where `drop_off_type` is 1. */
  canAlight: boolean;
}

/** Shared by every trip with the same stops and running times. */
export interface StopPattern {
  patternStops: readonly PatternStop[];
  calls: readonly Call[];
}

export interface Trip {
  id: string;
  tripNumber: string;
  line: Line;
  branch: string | null;
  headsign: string;
  blockId: string | null;
  /** Seconds from the start of the service date. */
  startSeconds: number;
  pattern: StopPattern;
}

/** Shared by trips that differ only in their id. GO repeats each trip for every date. */
export type TripTemplate = Omit<Trip, 'id'>;

/** The trips of one `service_id`. */
export interface Service {
  calendar: ServiceCalendar;
  templatesByTripId: Map<string, TripTemplate>;
}

/** One parsed GTFS archive. Immutable. */
export interface Timetable extends ServiceDateRange {
  /** A hash of the archive. */
  version: string;
  timeZone: string;
  hubStationId: string;
  stations: readonly Station[];
  stationsByStopId: ReadonlyMap<string, Station>;
  lines: readonly Line[];
  linesByRouteId: ReadonlyMap<string, Line>;
  /** Routes that are neither rail nor bus, such as ferries. Their trips are not imported. */
  omittedRouteIds: readonly string[];
  services: readonly Service[];
  patternsByStationId: ReadonlyMap<string, readonly StopPattern[]>;
  corridorsByStationId: ReadonlyMap<string, ReadonlySet<string>>;
}

/** Rejects when the archive is invalid. `signal` aborts on shutdown. */
export type TimetableParser = (
  archive: Buffer,
  region: RegionConfig,
  signal: AbortSignal,
) => Promise<Timetable>;
