import { type CalendarDate, getDayOfWeek } from '@departure-tracker/domain';

/** The dates on which one `service_id` runs. */
export interface ServiceCalendar {
  /** The row of calendar.txt. Both dates are inclusive; day 0 is Sunday. */
  weekly?: { daysOfWeek: readonly number[]; startDate: CalendarDate; endDate: CalendarDate };
  /** The rows of calendar_dates.txt: true where service is added, false where it is removed. */
  exceptions: Map<CalendarDate, boolean>;
}

export interface ServiceDateRange {
  firstServiceDate: CalendarDate;
  lastServiceDate: CalendarDate;
}

export function isServiceActive(calendar: ServiceCalendar, date: CalendarDate): boolean {
  const { weekly, exceptions } = calendar;
  const isInPeriod = weekly !== undefined && weekly.startDate <= date && date <= weekly.endDate;
  return exceptions.get(date) ?? (isInPeriod && weekly.daysOfWeek.includes(getDayOfWeek(date)));
}

export function isDateInRange(date: CalendarDate, range: ServiceDateRange): boolean {
  return range.firstServiceDate <= date && date <= range.lastServiceDate;
}

/** Lists candidates for the first and last date, without expanding a period that can last years. */
function listBoundaryDates({ weekly, exceptions }: ServiceCalendar): CalendarDate[] {
  const addedDates = [...exceptions].filter(([, isAdded]) => isAdded).map(([date]) => date);
  return weekly?.daysOfWeek.length ? [weekly.startDate, weekly.endDate, ...addedDates] : addedDates;
}

/** Returns the period that `calendars` cover, or undefined when they have no service. */
export function findServiceDateRange(
  calendars: readonly ServiceCalendar[],
): ServiceDateRange | undefined {
  const dates = calendars.flatMap(listBoundaryDates).sort();
  const [firstServiceDate, lastServiceDate] = [dates.at(0), dates.at(-1)];
  return firstServiceDate && lastServiceDate ? { firstServiceDate, lastServiceDate } : undefined;
}
