import { createInstant } from '../../test/factories/records';
import { formatCountdown } from './formatCountdown';

const nowMs = Date.parse(createInstant('08:00'));

it.each([
  ['08:00:59', 'now'],
  ['08:12:59', 'in 12 min'],
  ['08:59:59', 'in 59 min'],
  ['09:00:00', undefined],
])('at 08:00, counts down to %s as %s', (time, expectedText) => {
  expect(formatCountdown(createInstant(time), nowMs, 'live')).toBe(expectedText);
});

it('gives no countdown from stale data', () => {
  expect(formatCountdown(createInstant('08:12'), nowMs, 'stale')).toBeUndefined();
});
