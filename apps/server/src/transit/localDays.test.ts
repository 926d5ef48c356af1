import { getLocalTimeMs, getToday } from './localDays';

const schedule = { timeZone: 'America/Toronto' };

it("changes today's date at local midnight", () => {
  const midnightMs = Date.parse('2026-11-10T00:00:00-05:00');

  const dates = [midnightMs - 1, midnightMs].map((nowMs) => getToday({ schedule, nowMs }));

  expect(dates).toEqual(['2026-11-09', '2026-11-10']);
});

it.each([
  ['2026-11-09', '08:00', '-05:00'],
  ['2026-11-01', '00:30', '-04:00'],
  ['2026-11-01', '08:00', '-05:00'],
  ['2027-03-14', '01:30', '-05:00'],
  ['2027-03-14', '08:00', '-04:00'],
])('reads %s %s with the offset %s', (date, clockTime, offset) => {
  const timeMs = getLocalTimeMs(schedule, date, clockTime);

  expect(timeMs).toBe(Date.parse(`${date}T${clockTime}${offset}`));
});
