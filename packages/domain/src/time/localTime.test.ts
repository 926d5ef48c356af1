import { formatClockTime, getLocalDate } from './localTime';

describe('formatClockTime', () => {
  it('uses the given time zone', () => {
    expect(formatClockTime('2026-11-09T22:10:00Z', 'America/Toronto')).toBe('17:10');
  });

  it('formats the hour after midnight as 00', () => {
    expect(formatClockTime('2026-11-10T05:20:00Z', 'America/Toronto')).toBe('00:20');
  });
});

describe('getLocalDate', () => {
  it('returns the previous date while UTC is already past midnight', () => {
    expect(getLocalDate('2026-11-10T03:00:00Z', 'America/Toronto')).toBe('2026-11-09');
  });
});
