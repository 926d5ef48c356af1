import type { CalendarDate, FavouriteTrip } from '@departure-tracker/domain';

import type { TripSearch } from '../../platform/Navigation';

const MORNING_PEAK_START = '07:00';
const EVENING_PEAK_START = '16:00';

/** Searches the opposite direction in the opposite peak, on a date when the rider travels. */
export function createReturnSearch(
  { originId, destId, schedDepTime }: FavouriteTrip,
  date: CalendarDate | undefined,
): TripSearch {
  return {
    originId: destId,
    destId: originId,
    date,
    time: schedDepTime < '12:00' ? EVENING_PEAK_START : MORNING_PEAK_START,
  };
}
