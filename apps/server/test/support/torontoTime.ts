import { formatClockTime } from '@departure-tracker/domain';

import { parseLocalDateTime } from '../../src/time/zonedTime';

const TIME_ZONE = 'America/Toronto';

export const MONDAY = '2026-11-09';
export const TUESDAY = '2026-11-10';
export const WEDNESDAY = '2026-11-11';
export const THURSDAY = '2026-11-12';
export const FRIDAY = '2026-11-13';
export const SATURDAY = '2026-11-14';
export const NEXT_MONDAY = '2026-11-16';

/** Converts a Toronto time, such as `07:40` or `2026-11-14 07:40:30`, to an instant in UTC. */
export function toInstant(localTime, defaultDate = MONDAY) {
  const [clockTime, date = defaultDate] = localTime.split(' ').reverse();
  return new Date(parseLocalDateTime(`${date}T${clockTime}`, TIME_ZONE)).toISOString();
}

export function toClockTime(instant) {
  return formatClockTime(instant, TIME_ZONE);
}
