import { FakeClock } from '../test/support/FakeClock';
import { createDevClock } from './createDevClock';

const BASE_TIME = '2027-01-08T12:00:00Z';

it('advances from startTime', () => {
  const baseClock = new FakeClock(BASE_TIME);
  const clock = createDevClock(baseClock, '2026-11-09T16:58:00-05:00');

  baseClock.advanceBy(30_000);

  expect(clock.getNowMs()).toBe(Date.parse('2026-11-09T16:58:30-05:00'));
});

it('keeps the base time when startTime is blank', () => {
  const clock = createDevClock(new FakeClock(BASE_TIME), '');

  expect(clock.getNowMs()).toBe(Date.parse(BASE_TIME));
});

it('refuses a startTime without an offset', () => {
  expect(() => createDevClock(new FakeClock(BASE_TIME), '2026-11-09T16:58:00')).toThrow(
    /^DEV_START_TIME: .*received 2026-11-09T16:58:00$/,
  );
});
