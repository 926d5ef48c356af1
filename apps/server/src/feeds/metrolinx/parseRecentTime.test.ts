import { parseRecentTime } from './parseRecentTime';

describe('parseRecentTime', () => {
  it.each([
    [
      'the first 01:30 before the clocks go back',
      '2026-11-01T01:30',
      '2026-11-01T05:31Z',
      '2026-11-01T05:30Z',
    ],
    [
      'the second 01:30 after they go back',
      '2026-11-01T01:30',
      '2026-11-01T06:31Z',
      '2026-11-01T06:30Z',
    ],
    [
      'an hour-old time on an ordinary night',
      '2026-11-09T01:30',
      '2026-11-09T07:31Z',
      '2026-11-09T06:30Z',
    ],
  ])('returns %s', (_description, localDateTime, now, expected) => {
    const timeMs = parseRecentTime(localDateTime, 'America/Toronto', Date.parse(now));

    expect(timeMs).toBe(Date.parse(expected));
  });
});
