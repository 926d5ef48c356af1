import { type Mode, modeSchema, type Station } from '@departure-tracker/domain';

import type { RegionConfig } from '../../region/RegionConfig';
import type { GtfsStop } from '../gtfs/readStops';
import { groupStops } from './groupStops';

function removeSuffix(name: string, suffix: string | undefined): string {
  return suffix && name.endsWith(suffix) ? name.slice(0, -suffix.length) : name;
}

/** Returns the station of each stop, by `stop_id`. A station at which no trip calls is omitted. */
export function buildStations(
  stops: Iterable<GtfsStop>,
  stopsByMode: Record<Mode, ReadonlySet<GtfsStop>>,
  region: Pick<RegionConfig, 'hubStopId' | 'stationNameSuffix'>,
): Map<string, Station> {
  const stationsByStopId = new Map<string, Station>();
  for (const [mainStop, memberStops] of groupStops(stops, stopsByMode.train)) {
    const station: Station = {
      id: mainStop.id,
      name: mainStop.name,
      shortName: removeSuffix(mainStop.name, region.stationNameSuffix),
      code: mainStop.code,
      lat: mainStop.lat,
      lon: mainStop.lon,
      modes: modeSchema.options.filter((mode) =>
        memberStops.some((stop) => stopsByMode[mode].has(stop)),
      ),
      isHub: memberStops.some((stop) => stop.id === region.hubStopId),
    };
    if (station.modes.length > 0) {
      memberStops.forEach((stop) => stationsByStopId.set(stop.id, station));
    }
  }
  return stationsByStopId;
}
