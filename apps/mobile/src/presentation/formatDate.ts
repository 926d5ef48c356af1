import { addDays, type CalendarDate } from '@departure-tracker/domain';

const dateFormatter = new Intl.DateTimeFormat('en-CA', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

/** Returns "Today", "Tomorrow", "Yesterday" or a date such as "Mon, Nov 9". */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  switch (date) {
    case today:
      return 'Today';
    case addDays(today, 1):
      return 'Tomorrow';
    case addDays(today, -1):
      return 'Yesterday';
    default:
      return dateFormatter.format(new Date(date));
  }
}
