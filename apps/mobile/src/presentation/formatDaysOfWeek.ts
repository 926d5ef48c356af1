/** Monday first, as commuters count a week. */
export const DAYS_OF_WEEK = [
  { dayOfWeek: 1, name: 'Monday' },
  { dayOfWeek: 2, name: 'Tuesday' },
  { dayOfWeek: 3, name: 'Wednesday' },
  { dayOfWeek: 4, name: 'Thursday' },
  { dayOfWeek: 5, name: 'Friday' },
  { dayOfWeek: 6, name: 'Saturday' },
  { dayOfWeek: 0, name: 'Sunday' },
];

const NAMED_DAY_SETS: Record<string, string> = {
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'Every day',
  'Mon, Tue, Wed, Thu, Fri': 'Weekdays',
  'Sat, Sun': 'Weekends',
};

export function formatDaysOfWeek(daysOfWeek: number[]): string {
  const dayList = DAYS_OF_WEEK.filter(({ dayOfWeek }) => daysOfWeek.includes(dayOfWeek))
    .map(({ name }) => name.slice(0, 3))
    .join(', ');
  return NAMED_DAY_SETS[dayList] ?? dayList;
}
