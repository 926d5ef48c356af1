import { type CalendarDate, MINUTE_MS } from '@departure-tracker/domain';

interface WallClock {
  date: CalendarDate;
  /** HH:mm. */
  time: string;
}

/** Returns the instant at which a clock in the phone's time zone shows `date` and `time`. */
export function parseWallClock({ date, time }: WallClock): Date {
  // A date-time without an offset parses as local time.
  return new Date(`${date}T${time}:00`);
}

/** The inverse of `parseWallClock`. */
export function formatWallClock(instant: Date): WallClock {
  const offsetMs = instant.getTimezoneOffset() * MINUTE_MS;
  const dateTime = new Date(instant.getTime() - offsetMs).toISOString();
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}
