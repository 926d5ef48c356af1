import { createHash } from 'node:crypto';

import type { RegionConfig } from '../region/RegionConfig';
import { buildServices } from './buildServices';
import { GtfsArchive } from './gtfs/GtfsArchive';
import { GtfsError } from './gtfs/GtfsError';
import { listZipEntries } from './gtfs/listZipEntries';
import { readCalendars } from './gtfs/readCalendars';
import { readLines } from './gtfs/readLines';
import { readStops } from './gtfs/readStops';
import { readStopTimes } from './gtfs/readStopTimes';
import { readTimeZone } from './gtfs/readTimeZone';
import { readTrips } from './gtfs/readTrips';
import { indexCorridorsByStation } from './indexCorridorsByStation';
import { findServiceDateRange } from './ServiceCalendar';
import { buildStations } from './stations/buildStations';
import { StopPatternPool } from './StopPatternPool';
import type { Timetable } from './Timetable';

const VERSION_LENGTH = 16;

/** Parses a GTFS zip on the calling thread. Rejects with a `GtfsError` when it is invalid. */
export async function parseTimetable(archive: Buffer, region: RegionConfig): Promise<Timetable> {
  const gtfsArchive = new GtfsArchive(await listZipEntries(archive));
  const timeZone = await readTimeZone(gtfsArchive);
  const stopsById = await readStops(gtfsArchive);
  const routes = await readLines(gtfsArchive, region.corridors);
  const calendarsByServiceId = await readCalendars(gtfsArchive);
  const trips = await readTrips(gtfsArchive, routes, calendarsByServiceId);
  const { stopTimeTable, stopsByMode } = await readStopTimes(gtfsArchive, trips, stopsById);

  const stationsByStopId = buildStations(stopsById.values(), stopsByMode, region);
  const patternPool = new StopPatternPool(stationsByStopId);
  const services = buildServices(trips.tripsById.values(), stopTimeTable, patternPool);

  const serviceDateRange = findServiceDateRange(services.map((service) => service.calendar));
  if (!serviceDateRange) {
    throw new GtfsError('The timetable is empty: no trip has two stop times and a service date');
  }
  const hubStation = stationsByStopId.get(region.hubStopId);
  if (!hubStation) {
    throw new GtfsError(`No trip calls at the region's hubStopId "${region.hubStopId}"`);
  }
  return {
    version: createHash('sha256').update(archive).digest('hex').slice(0, VERSION_LENGTH),
    timeZone,
    ...serviceDateRange,
    hubStationId: hubStation.id,
    stations: [...new Set(stationsByStopId.values())],
    stationsByStopId,
    lines: [...new Set(routes.linesByRouteId.values())],
    linesByRouteId: routes.linesByRouteId,
    omittedRouteIds: [...routes.omittedRouteIds],
    services,
    patternsByStationId: patternPool.groupPatternsByStation(),
    corridorsByStationId: indexCorridorsByStation(services),
  };
}
