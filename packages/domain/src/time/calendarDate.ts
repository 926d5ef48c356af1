import type { CalendarDate } from '../records/primitives';
import { DAY_MS } from './durations';

// A date-only string parses as UTC midnight, so this arithmetic meets no clock change.

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday. */
export function getDayOfWeek(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}
