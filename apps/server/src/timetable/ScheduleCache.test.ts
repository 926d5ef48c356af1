import { ScheduleCache } from './ScheduleCache';

const schedule = { version: 'first' };

it('computes a value once, also when it is undefined', () => {
  const cache = new ScheduleCache(10);
  cache.getOrCompute(schedule, ['OA'], () => undefined);

  expect(cache.getOrCompute(schedule, ['OA'], () => 'computed again')).toBeUndefined();
});

it('keeps the values of two schedules apart', () => {
  const cache = new ScheduleCache(10);
  cache.getOrCompute(schedule, ['OA'], () => 'old');

  expect(cache.getOrCompute({ version: 'second' }, ['OA'], () => 'new')).toBe('new');
});

it('distinguishes keys that differ only in where their parts divide', () => {
  const cache = new ScheduleCache(10);
  cache.getOrCompute(schedule, ['1', '23'], () => 'first');

  expect(cache.getOrCompute(schedule, ['12', '3'], () => 'second')).toBe('second');
});

it('evicts the oldest value when the sizes exceed maxSize', () => {
  const cache = new ScheduleCache(10, (text) => text.length);
  cache.getOrCompute(schedule, ['OA'], () => 'Oakville');
  cache.getOrCompute(schedule, ['UN'], () => 'Union');

  expect(cache.getOrCompute(schedule, ['OA'], () => 'new')).toBe('new');
});
