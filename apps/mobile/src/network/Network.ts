import type {
  CalendarDate,
  Line,
  NetworkResponse,
  Region,
  Station,
} from '@departure-tracker/domain';

/** The stations and lines of the region, indexed by id. */
export interface Network {
  region: Region;
  lastServiceDate: CalendarDate;
  stations: Station[];
  hub: Station;
  findStation: (stationId: string | null | undefined) => Station | undefined;
  getStationName: (stationId: string) => string;
  getStationShortName: (stationId: string) => string;
  getLine: (lineId: string) => Line;
}

function createUnknownLine(lineId: string): Line {
  return { id: lineId, name: lineId, corridor: lineId, mode: 'bus', colour: '#566074' };
}

/**
 * A response can name a station or line from a newer timetable than the cached network, and a
 * favourite can name one from an older timetable. Both are displayed by their id.
 */
export function createNetwork({
  region,
  lastServiceDate,
  stations,
  lines,
}: NetworkResponse): Network {
  const stationsById = new Map(stations.map((station) => [station.id, station]));
  const linesById = new Map(lines.map((line) => [line.id, line]));
  const hub = stationsById.get(region.hubStationId);
  if (!hub) {
    throw new Error(`stations must include region.hubStationId; received ${region.hubStationId}`);
  }
  return {
    region,
    lastServiceDate,
    stations,
    hub,
    findStation: (stationId) => (stationId ? stationsById.get(stationId) : undefined),
    getStationName: (stationId) => stationsById.get(stationId)?.name ?? stationId,
    getStationShortName: (stationId) => stationsById.get(stationId)?.shortName ?? stationId,
    getLine: (lineId) => linesById.get(lineId) ?? createUnknownLine(lineId),
  };
}
