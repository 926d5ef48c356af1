import {
  addDays,
  type CalendarDate,
  type Favourite,
  getDayOfWeek,
} from '@departure-tracker/domain';

import type { ScheduledJourney } from '../journeys/ScheduledJourney';
import type { Schedule } from '../timetable/Schedule';
import { ScheduleCache } from '../timetable/ScheduleCache';
import { findClosestJourney } from './findClosestJourney';
import { findFavouriteJourney } from './findFavouriteJourney';

/** Bounds the search in a timetable that is valid for years. */
const MAX_MATCH_DAYS_AHEAD = 90;
/** Each of these dates needs a journey search. Seven cover every day in `daysOfWeek`. */
const MAX_CLOSEST_DATE_COUNT = 7;

/** A favourite's journeys on the service dates in its `daysOfWeek`. */
export interface FavouriteMatches {
  yesterday: ScheduledJourney | undefined;
  today: ScheduledJourney | undefined;
  /** The first after today. */
  later: ScheduledJourney | undefined;
  /** A replacement, when there is no later one. */
  closest: ScheduledJourney | undefined;
}

const matchesCache = new ScheduleCache<FavouriteMatches>(20_000);

function matchFavourite(
  schedule: Schedule,
  favourite: Favourite,
  today: CalendarDate,
): FavouriteMatches {
  /** Searches the first `maxDateCount` dates in `daysOfWeek` between two offsets from today. */
  function findFirstJourney(
    findJourney: typeof findFavouriteJourney,
    [firstDayOffset, lastDayOffset]: [number, number],
    maxDateCount = Infinity,
  ): ScheduledJourney | undefined {
    let dateCount = 0;
    for (let dayOffset = firstDayOffset; dayOffset <= lastDayOffset; dayOffset += 1) {
      const serviceDate = addDays(today, dayOffset);
      if (favourite.daysOfWeek.includes(getDayOfWeek(serviceDate))) {
        const journey = findJourney(schedule, favourite, serviceDate);
        dateCount += 1;
        if (journey || dateCount === maxDateCount) {
          return journey;
        }
      }
    }
    return undefined;
  }

  const later = findFirstJourney(findFavouriteJourney, [1, MAX_MATCH_DAYS_AHEAD]);
  return {
    yesterday: findFirstJourney(findFavouriteJourney, [-1, -1]),
    today: findFirstJourney(findFavouriteJourney, [0, 0]),
    later,
    closest: later
      ? undefined
      : findFirstJourney(findClosestJourney, [1, MAX_MATCH_DAYS_AHEAD], MAX_CLOSEST_DATE_COUNT),
  };
}

export function getFavouriteMatches(
  schedule: Schedule,
  favourite: Favourite,
  today: CalendarDate,
): FavouriteMatches {
  const { originId, destId, schedDepTime, daysOfWeek, legs } = favourite;
  const keyParts = [today, originId, destId, schedDepTime, daysOfWeek.join()];
  for (const { lineId, tripNumber } of legs) {
    keyParts.push(lineId, tripNumber);
  }
  return matchesCache.getOrCompute(schedule, keyParts, () =>
    matchFavourite(schedule, favourite, today),
  );
}
