import { addDays, type CalendarDate } from '@departure-tracker/domain';

import { isDateInRange, type ServiceDateRange } from '../ServiceCalendar';

/**
 * Of `timetables`, given oldest first, keeps the newest, and each one that covers a date from
 * `fromDate` onwards which no newer one covers.
 */
export function selectNeededTimetables<Range extends ServiceDateRange>(
  timetables: readonly Range[],
  fromDate: CalendarDate,
): Range[] {
  return timetables.filter((timetable, index) => {
    const newerTimetables = timetables.slice(index + 1);
    const isNeededOn = (date: CalendarDate): boolean =>
      date >= fromDate &&
      isDateInRange(date, timetable) &&
      !newerTimetables.some((newerTimetable) => isDateInRange(date, newerTimetable));
    // A period in which the timetable is needed can only begin on one of these dates.
    const candidateDates = [
      fromDate,
      timetable.firstServiceDate,
      ...newerTimetables.map(({ lastServiceDate }) => addDays(lastServiceDate, 1)),
    ];
    return newerTimetables.length === 0 || candidateDates.some(isNeededOn);
  });
}
