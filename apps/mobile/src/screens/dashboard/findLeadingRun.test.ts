import { createInstant, createJourney } from '../../../test/factories/records';
import { findLeadingRun } from './findLeadingRun';

function createRun(leaveTime, { hasDeparted = false } = {}) {
  return {
    favouriteId: leaveTime,
    leaveAt: createInstant(leaveTime),
    journey: createJourney({ boarding: { hasDeparted } }),
  };
}

/** Returns the leave time of the leading run. */
function findLeadingTime(nextRuns, { now = '08:05', freshness = 'live' } = {}) {
  return findLeadingRun(nextRuns, Date.parse(createInstant(now)), freshness)?.favouriteId;
}

it('selects the earliest leave time', () => {
  expect(findLeadingTime([createRun('16:54'), createRun('11:00')])).toBe('11:00');
});

it('prefers a run under way to one that is hours ahead', () => {
  expect(findLeadingTime([createRun('07:44', { hasDeparted: true }), createRun('16:54')])).toBe(
    '07:44',
  );
});

it('prefers a run within the hour to one that has departed', () => {
  expect(findLeadingTime([createRun('07:44', { hasDeparted: true }), createRun('08:14')])).toBe(
    '08:14',
  );
});

describe('at 08:31, a run that was due at 08:30', () => {
  it('is ignored when it is cached', () => {
    expect(
      findLeadingTime([createRun('07:44')], { now: '08:31', freshness: 'cached' }),
    ).toBeUndefined();
  });

  it('is selected while the server still returns it', () => {
    expect(findLeadingTime([createRun('07:44')], { now: '08:31', freshness: 'live' })).toBe(
      '07:44',
    );
  });
});
