import { formatDaysOfWeek } from './formatDaysOfWeek';

it.each([
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0, 2, 4], 'Tue, Thu, Sun'],
])('formats %j as %s', (daysOfWeek, expectedText) => {
  expect(formatDaysOfWeek(daysOfWeek)).toBe(expectedText);
});
