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
import type { Schedule } from '../timetable/Schedule';
import { findFavouriteStations } from './findFavouriteStations';
import { getShiftMin } from './getShiftMin';

/** Buses are renumbered between timetables, so a bus this close counts as the same trip. */
const MAX_BUS_SHIFT_MIN = 5;

/** Lists the date's journeys on the favourite's lines within 30 minutes: one for each first leg. */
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
  const { originId, destId } = stationPair;
  const [firstLeg, onwardLeg] = favouriteTrip.legs;
  const savedMs = serviceDay.startMs + parseServiceTime(favouriteTrip.schedDepTime) * SECOND_MS;
  const maxShiftMs = MAX_TRIP_NUMBER_SHIFT_MIN * MINUTE_MS;

  const directJourneys = listDirectJourneys(
    schedule,
    { originId, destId: onwardLeg ? schedule.hubStationId : destId },
    { fromMs: savedMs - maxShiftMs, toMs: savedMs + maxShiftMs },
  ).filter(
    ({ legs: [{ run }] }) =>
      run.serviceDate === serviceDate && run.trip.line.id === firstLeg.lineId,
  );
  if (!onwardLeg) {
    return directJourneys;
  }
  return directJourneys
    .map((inbound) => selectByOnwardLeg(listThroughJourneys(schedule, inbound, destId), onwardLeg))
    .filter((journey) => journey !== undefined);
}

/** Of journeys that share their first leg, prefers the saved trip number, then the earliest. */
function selectByOnwardLeg(
  throughJourneys: ScheduledJourney[],
  { lineId, tripNumber }: FavouriteTrip['legs'][number],
): ScheduledJourney | undefined {
  const journeysOnLine = throughJourneys.filter(({ legs }) => legs[1]?.run.trip.line.id === lineId);
  return (
    journeysOnLine.find(({ legs }) => legs[1]?.run.trip.tripNumber === tripNumber) ??
    journeysOnLine[0]
  );
}

/**
 * Finds a favourite's journey on one service date, whatever its `daysOfWeek`. Times shift between
 * dates, so it matches the exact time, else the trip number, else the nearest bus.
 */
export function findFavouriteJourney(
  schedule: Schedule,
  favouriteTrip: FavouriteTrip,
  serviceDate: CalendarDate,
): ScheduledJourney | undefined {
  const candidates = listCandidates(schedule, favouriteTrip, serviceDate)
    .map((journey) => {
      const { trip } = journey.legs[0].run;
      return {
        journey,
        distanceMin: Math.abs(getShiftMin(journey, favouriteTrip.schedDepTime)),
        hasTripNumber: trip.tripNumber === favouriteTrip.legs[0].tripNumber,
        isBus: trip.line.mode === 'bus',
      };
    })
    .sort((first, second) => first.distanceMin - second.distanceMin);

  const match =
    candidates.find(({ distanceMin, hasTripNumber }) => distanceMin === 0 && hasTripNumber) ??
    candidates.find(({ distanceMin }) => distanceMin === 0) ??
    candidates.find(({ hasTripNumber }) => hasTripNumber) ??
    candidates.find(({ distanceMin, isBus }) => isBus && distanceMin <= MAX_BUS_SHIFT_MIN);
  return match?.journey;
}
