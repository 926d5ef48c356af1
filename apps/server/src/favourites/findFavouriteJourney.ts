import {
  type CalendarDate,
  type FavouriteTrip,
  MAX_TRIP_NUMBER_SHIFT_MIN,
  MINUTE_MS,
  parseServiceTime,
  SECOND_MS,
} from '@departure-tracker/domain';

import { listDirectJourneys, listThroughJourneys } from '../journeys/listScheduledJourneys';
import type { ScheduledJourney } from '../journeys/ScheduledJourney';
import type { Schedule, ScheduledRun } from '../timetable/Schedule';
import { findFavouriteStations } from './findFavouriteStations';
import { getShiftMin } from './getShiftMin';

/** A bus this close to the saved time counts as the same trip, whatever its number. */
const MAX_BUS_SHIFT_MIN = 5;

/** Lists the date's journeys on the favourite's lines that leave within 30 minutes of its time. */
function listCandidates(
  schedule: Schedule,
  favouriteTrip: FavouriteTrip,
  serviceDate: CalendarDate,
): ScheduledJourney[] {
  const stationPair = findFavouriteStations(schedule, favouriteTrip);
  const serviceDay = stationPair && schedule.findServiceDay(serviceDate);
  if (!stationPair || !serviceDay) {
    return [];
  }
  const savedMs = serviceDay.startMs + parseServiceTime(favouriteTrip.schedDepTime) * SECOND_MS;
  const maxShiftMs = MAX_TRIP_NUMBER_SHIFT_MIN * MINUTE_MS;
  const range = { fromMs: savedMs - maxShiftMs, toMs: savedMs + maxShiftMs };
  const journeys =
    favouriteTrip.legs.length === 1
      ? listDirectJourneys(schedule, stationPair, range)
      : listThroughJourneys(schedule, stationPair, range);
  return journeys.filter(
    ({ legs }) =>
      legs[0].run.serviceDate === serviceDate &&
      legs.every(({ run }, index) => run.trip.line.id === favouriteTrip.legs[index]?.lineId),
  );
}

function hasSavedTripNumber(
  { legs }: ScheduledJourney,
  favouriteTrip: FavouriteTrip,
  legIndex: number,
): boolean {
  return legs[legIndex]?.run.trip.tripNumber === favouriteTrip.legs[legIndex]?.tripNumber;
}

/** Times shift between dates: takes the exact time, else the number, else the nearest bus. */
function findFirstRun(
  candidates: ScheduledJourney[],
  favouriteTrip: FavouriteTrip,
): ScheduledRun | undefined {
  const firstLegs = candidates
    .map((journey) => ({
      run: journey.legs[0].run,
      distanceMin: Math.abs(getShiftMin(journey, favouriteTrip.schedDepTime)),
      hasTripNumber: hasSavedTripNumber(journey, favouriteTrip, 0),
    }))
    .sort((first, second) => first.distanceMin - second.distanceMin);
  const match =
    firstLegs.find(({ distanceMin, hasTripNumber }) => distanceMin === 0 && hasTripNumber) ??
    firstLegs.find(({ distanceMin }) => distanceMin === 0) ??
    firstLegs.find(({ hasTripNumber }) => hasTripNumber) ??
    firstLegs.find(
      ({ run, distanceMin }) => run.trip.line.mode === 'bus' && distanceMin <= MAX_BUS_SHIFT_MIN,
    );
  return match?.run;
}

/**
 * Finds a favourite's journey on one service date, whatever its `daysOfWeek`. A second leg is the
 * one with the saved trip number, else the earliest.
 */
export function findFavouriteJourney(
  schedule: Schedule,
  favouriteTrip: FavouriteTrip,
  serviceDate: CalendarDate,
): ScheduledJourney | undefined {
  const candidates = listCandidates(schedule, favouriteTrip, serviceDate);
  const firstRun = findFirstRun(candidates, favouriteTrip);
  const journeys = candidates.filter(({ legs }) => legs[0].run === firstRun);
  return journeys.find((journey) => hasSavedTripNumber(journey, favouriteTrip, 1)) ?? journeys[0];
}
