import type { CalendarDate, Instant } from '../records/primitives';

type ZonedFormatter = (instant: Instant | number, timeZone: string) => string;

/** Caches one Intl formatter per time zone, because constructing one is slow. */
function createZonedFormatter(options: Intl.DateTimeFormatOptions): ZonedFormatter {
  const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
  return (instant, timeZone) => {
    let formatter = formattersByTimeZone.get(timeZone);
    if (!formatter) {
      formatter = new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
      formattersByTimeZone.set(timeZone, formatter);
    }
    return formatter.format(new Date(instant));
  };
}

const formatDayMonthYear = createZonedFormatter({
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Formats an instant or epoch milliseconds as HH:mm in `timeZone`. */
export const formatClockTime = createZonedFormatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function getLocalDate(instant: Instant | number, timeZone: string): CalendarDate {
  return formatDayMonthYear(instant, timeZone).split('/').reverse().join('-');
}
