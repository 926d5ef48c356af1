import { type CalendarDate, HOUR_MS } from '@departure-tracker/domain';
import { Temporal } from 'temporal-polyfill';

/** Converts a date-time without an offset, such as `2026-07-17 16:50`, to epoch milliseconds. */
export function parseLocalDateTime(localDateTime: string, timeZone: string): number {
  return Temporal.PlainDateTime.from(localDateTime).toZonedDateTime(timeZone).epochMilliseconds;
}

/** GTFS times count from noon minus 12 hours, which is not midnight when the clocks change. */
export function getServiceDayStartMs(serviceDate: CalendarDate, timeZone: string): number {
  return parseLocalDateTime(`${serviceDate}T12:00`, timeZone) - 12 * HOUR_MS;
}
