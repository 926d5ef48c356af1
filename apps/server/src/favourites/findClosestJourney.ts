import type { CalendarDate, FavouriteTrip } from '@departure-tracker/domain';

import { iterateJourneys } from '../journeys/iterateJourneys';
import type { ScheduledJourney } from '../journeys/ScheduledJourney';
import type { Schedule } from '../timetable/Schedule';
import { findFavouriteStations } from './findFavouriteStations';
import { getShiftMin } from './getShiftMin';

/** Finds the date's journey between a favourite's stations, on any line, nearest to its time. */
export function findClosestJourney(
  schedule: Schedule,
  favouriteTrip: FavouriteTrip,
  serviceDate: CalendarDate,
): ScheduledJourney | undefined {
  const stationPair = findFavouriteStations(schedule, favouriteTrip);
  const serviceDay = stationPair && schedule.findServiceDay(serviceDate);
  if (!stationPair || !serviceDay) {
    return undefined;
  }
  const indexedJourneys = iterateJourneys(
    schedule,
    { ...stationPair, orderBy: 'departureMs' },
    { fromMs: serviceDay.startMs, toMs: serviceDay.endMs },
  );
  const getDistanceMin = (journey: ScheduledJourney): number =>
    Math.abs(getShiftMin(journey, favouriteTrip.schedDepTime));
  return [...indexedJourneys]
    .filter(({ dominators }) => dominators.length === 0)
    .map(({ journey }) => journey)
    .filter(({ legs }) => legs[0].run.serviceDate === serviceDate)
    .sort((first, second) => getDistanceMin(first) - getDistanceMin(second))[0];
}
