import {
  addDays,
  type Favourite,
  type FavouriteTrip,
  formatServiceTime,
  getDayOfWeek,
} from '@departure-tracker/domain';

import { getStationPair } from '../journeys/getStationPair';
import type { ScheduledJourney, ScheduledLeg } from '../journeys/ScheduledJourney';
import type { Schedule } from '../timetable/Schedule';
import { ScheduleCache } from '../timetable/ScheduleCache';
import { findFavouriteJourney } from './findFavouriteJourney';
import { getDepartureSeconds, getShiftMin } from './getShiftMin';

type FavouritePreset = Pick<Favourite, 'schedDepTime' | 'daysOfWeek'>;

/** In both directions, so that a holiday or the end of the timetable hides no weekday. */
const MAX_DAY_OFFSET = 6;

const presetCache = new ScheduleCache<FavouritePreset>(20_000);

function createFavouriteLeg({ run }: ScheduledLeg): FavouriteTrip['legs'][number] {
  return { lineId: run.trip.line.id, tripNumber: run.trip.tripNumber };
}

function buildFavouritePreset(schedule: Schedule, journey: ScheduledJourney): FavouritePreset {
  const [firstLeg, ...onwardLegs] = journey.legs;
  const schedDepTime = formatServiceTime(getDepartureSeconds(journey));
  const favouriteTrip: FavouriteTrip = {
    ...getStationPair(journey),
    schedDepTime,
    legs: [createFavouriteLeg(firstLeg), ...onwardLegs.map(createFavouriteLeg)],
  };

  const daysOfWeek = new Set<number>();
  for (let dayOffset = -MAX_DAY_OFFSET; dayOffset <= MAX_DAY_OFFSET; dayOffset += 1) {
    const serviceDate = addDays(firstLeg.run.serviceDate, dayOffset);
    const dayOfWeek = getDayOfWeek(serviceDate);
    if (daysOfWeek.has(dayOfWeek)) {
      continue;
    }
    const match = findFavouriteJourney(schedule, favouriteTrip, serviceDate);
    // Only the exact time counts: weekend trains reuse weekday numbers at other times.
    if (match && getShiftMin(match, schedDepTime) === 0) {
      daysOfWeek.add(dayOfWeek);
    }
  }
  return { schedDepTime, daysOfWeek: [...daysOfWeek].sort((first, second) => first - second) };
}

/** Returns the initial values of a favourite of `journey`. GO publishes no weekly calendar. */
export function getFavouritePreset(schedule: Schedule, journey: ScheduledJourney): FavouritePreset {
  return presetCache.getOrCompute(schedule, [journey.id], () =>
    buildFavouritePreset(schedule, journey),
  );
}
