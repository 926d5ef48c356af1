import {
  type CalendarDate,
  type FavouriteTrip,
  MAX_TRIP_NUMBER_SHIFT_MIN,
  MINUTE_MS,
  parseServiceTime,
  SECOND_MS,
} from '@departure-tracker/domain';

import { memoizeByObject } from '../collections/memoizeByObject';
import { findDirectJourney } from '../journeys/findDirectJourney';
import { joinOnwardJourneys } from '../journeys/listScheduledJourneys';
import type { ScheduledJourney, StationPair } from '../journeys/ScheduledJourney';
import { sliceByTime } from '../time/sliceByTime';
import { getRunEndMs } from '../timetable/getRunEndMs';
import type { Schedule, ScheduledRun, ServiceDay } from '../timetable/Schedule';
import { findFavouriteStations } from './findFavouriteStations';
import { getShiftMin } from './getShiftMin';

/** A bus this close to the saved time counts as the same trip, whatever its number. */
const MAX_BUS_SHIFT_MIN = 5;
const MAX_SHIFT_MS = MAX_TRIP_NUMBER_SHIFT_MIN * MINUTE_MS;

const getMaxDurationMs = memoizeByObject((runs: readonly ScheduledRun[]) =>
  runs.reduce((maxMs, run) => Math.max(maxMs, getRunEndMs(run) - run.startMs), 0),
);

/** Lists the direct journeys on the favourite's first line that leave within 30 minutes of its time. */
function listCandidates(
  serviceDay: ServiceDay,
  { schedDepTime, legs }: FavouriteTrip,
  { originId, destId }: StationPair,
): ScheduledJourney[] {
  const savedMs = serviceDay.startMs + parseServiceTime(schedDepTime) * SECOND_MS;
  const fromMs = savedMs - MAX_SHIFT_MS;
  const toMs = savedMs + MAX_SHIFT_MS;
  const runs = serviceDay.listRunsByLine(legs[0].lineId);
  return sliceByTime(runs, { fromMs: fromMs - getMaxDurationMs(runs), toMs }, (run) => run.startMs)
    .map((run) => findDirectJourney(run, originId, destId))
    .filter((journey) => journey !== undefined)
    .filter(({ departureMs }) => departureMs >= fromMs && departureMs <= toMs);
}

/** Times shift between dates: prefers the exact time, then the number, then the nearest bus. */
function rankMatches(
  candidates: ScheduledJourney[],
  { schedDepTime, legs }: FavouriteTrip,
): ScheduledJourney[] {
  return candidates
    .map((journey) => {
      const { tripNumber, line } = journey.legs[0].run.trip;
      const distanceMin = Math.abs(getShiftMin(journey, schedDepTime));
      return {
        journey,
        distanceMin,
        hasExactTime: distanceMin === 0,
        hasTripNumber: tripNumber === legs[0].tripNumber,
        isNearbyBus: line.mode === 'bus' && distanceMin <= MAX_BUS_SHIFT_MIN,
      };
    })
    .filter((match) => match.hasExactTime || match.hasTripNumber || match.isNearbyBus)
    .sort(
      (first, second) =>
        Number(second.hasExactTime) - Number(first.hasExactTime) ||
        Number(second.hasTripNumber) - Number(first.hasTripNumber) ||
        first.distanceMin - second.distanceMin ||
        first.journey.departureMs - second.journey.departureMs,
    )
    .map(({ journey }) => journey);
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
  const stationPair = findFavouriteStations(schedule, favouriteTrip);
  const serviceDay = stationPair && schedule.findServiceDay(serviceDate);
  if (!stationPair || !serviceDay) {
    return undefined;
  }
  const { originId, destId } = stationPair;
  const [, onwardLeg] = favouriteTrip.legs;
  const firstLegStations = { originId, destId: onwardLeg ? schedule.hubStationId : destId };
  const candidates = listCandidates(serviceDay, favouriteTrip, firstLegStations);
  const matches = rankMatches(candidates, favouriteTrip);
  if (!onwardLeg) {
    return matches[0];
  }

  const journeys = joinOnwardJourneys(schedule, matches, destId).filter(
    ({ legs }) => legs[1]?.run.trip.line.id === onwardLeg.lineId,
  );
  const [earliestJourney] = journeys;
  const savedJourney = journeys.find(
    ({ legs }) =>
      legs[0] === earliestJourney?.legs[0] && legs[1]?.run.trip.tripNumber === onwardLeg.tripNumber,
  );
  return savedJourney ?? earliestJourney;
}
