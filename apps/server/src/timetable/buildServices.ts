import { getItem } from '../collections/getItem';
import { getOrInsert } from '../collections/getOrInsert';
import { groupBy } from '../collections/groupBy';
import { describeTrip } from './describeTrip';
import { interpolateBlankTimes } from './gtfs/interpolateBlankTimes';
import type { GtfsTrip } from './gtfs/readTrips';
import type { GtfsStopTime, StopTimeTable } from './gtfs/StopTimeTable';
import { validateStopTimes } from './gtfs/validateStopTimes';
import type { StopPatternPool } from './StopPatternPool';
import type { Service, StopPattern, TripTemplate } from './Timetable';

/** Joins trips to their stop times. A trip with under two stops carries nobody and is omitted. */
export function buildServices(
  gtfsTrips: Iterable<GtfsTrip>,
  stopTimeTable: StopTimeTable,
  patternPool: StopPatternPool,
): Service[] {
  const templatesByPattern = new Map<StopPattern, Map<string, TripTemplate>>();

  function getTemplate(trip: GtfsTrip, stopTimes: readonly GtfsStopTime[]): TripTemplate {
    const { line, blockId = null } = trip;
    const pattern = patternPool.getPattern(stopTimes, line.mode);
    const startSeconds = getItem(stopTimes, 0).departureSeconds;
    const lastStop = getItem(stopTimes, stopTimes.length - 1).stop;
    const { tripNumber, branch, headsign } = describeTrip(trip, lastStop.name);

    const templatesByKey = getOrInsert(
      templatesByPattern,
      pattern,
      () => new Map<string, TripTemplate>(),
    );
    const key = JSON.stringify([tripNumber, line.id, branch, headsign, blockId, startSeconds]);
    const template = { tripNumber, line, branch, headsign, blockId, startSeconds, pattern };
    return getOrInsert(templatesByKey, key, () => template);
  }

  function indexTemplates(trips: readonly GtfsTrip[]): Map<string, TripTemplate> {
    const templatesByTripId = new Map<string, TripTemplate>();
    for (const trip of trips) {
      const stopTimes = stopTimeTable.listStopTimes(trip.index);
      if (stopTimes.length >= 2) {
        validateStopTimes(stopTimes);
        interpolateBlankTimes(stopTimes);
        templatesByTripId.set(trip.id, getTemplate(trip, stopTimes));
      }
    }
    return templatesByTripId;
  }

  return [...groupBy(gtfsTrips, (trip) => trip.calendar)]
    .map(([calendar, trips]) => ({ calendar, templatesByTripId: indexTemplates(trips) }))
    .filter((service) => service.templatesByTripId.size > 0);
}
