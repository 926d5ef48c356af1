import { addToGroup, groupBy } from '../../collections/groupBy';
import type { GtfsStop } from '../gtfs/readStops';
import { ProximityIndex } from './ProximityIndex';

const STATION_RADIUS_METRES = 350;

/** The stops of each station, by the main stop that gives it its id, name and position. */
type StopGroups = Map<GtfsStop, GtfsStop[]>;

function hasStationLink(stop: GtfsStop): boolean {
  return stop.isParentStation || stop.parentStation !== null;
}

/** Groups nearby stops that have equal names. The first stop of a group is its main stop. */
function groupByName(stops: readonly GtfsStop[]): StopGroups {
  const groups: StopGroups = new Map();
  for (const sameNameStops of groupBy(stops, (stop) => stop.name).values()) {
    const mainStops = new ProximityIndex<GtfsStop>(STATION_RADIUS_METRES);
    for (const stop of sameNameStops) {
      const mainStop = mainStops.findNearestPoint(stop);
      if (!mainStop) {
        mainStops.addPoint(stop);
      }
      addToGroup(groups, mainStop ?? stop, stop);
    }
  }
  return groups;
}

/**
 * Groups stops into stations: a parent station with its children, a rail station with the bus stops
 * to which it is nearest, and the remaining stops by name. The main stop is the parent, else the
 * rail stop, else the stop with the lowest id.
 */
export function groupStops(
  stops: Iterable<GtfsStop>,
  railStops: ReadonlySet<GtfsStop>,
): StopGroups {
  const sortedStops = [...stops].sort((a, b) => (a.id < b.id ? -1 : 1));
  const unlinkedStops = sortedStops.filter((stop) => !hasStationLink(stop));
  const groups: StopGroups = new Map([
    ...groupBy(sortedStops.filter(hasStationLink), (stop) => stop.parentStation ?? stop),
    ...groupByName(unlinkedStops.filter((stop) => railStops.has(stop))),
  ]);

  const railStations = new ProximityIndex<GtfsStop>(STATION_RADIUS_METRES);
  for (const [mainStop, memberStops] of groups) {
    if (memberStops.some((stop) => railStops.has(stop))) {
      railStations.addPoint(mainStop);
    }
  }

  const remainingStops: GtfsStop[] = [];
  for (const busStop of unlinkedStops.filter((stop) => !railStops.has(stop))) {
    const railStation = railStations.findNearestPoint(busStop);
    if (railStation) {
      addToGroup(groups, railStation, busStop);
    } else {
      remainingStops.push(busStop);
    }
  }
  return new Map([...groups, ...groupByName(remainingStops)]);
}
