import { createInstant, createJourney } from '../../../test/factories/records';
import { findLeadingRun } from './findLeadingRun';

function createRun(leaveTime, { hasDeparted = false } = {}) {
  return {
    favouriteId: leaveTime,
    leaveAt: createInstant(leaveTime),
    journey: createJourney({ boarding: { hasDeparted } }),
  };
}

/** Returns the leave time of the leading run at 08:05. */
function findLeadingTime(nextRuns, favouriteIds = nextRuns.map((run) => run.favouriteId)) {
  const favourites = favouriteIds.map((id) => ({ id }));
  return findLeadingRun(favourites, { nextRuns, generatedAt: createInstant('08:05') })?.favouriteId;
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

it('ignores the run of a deleted favourite', () => {
  expect(findLeadingTime([createRun('08:14'), createRun('16:54')], ['16:54'])).toBe('16:54');
});
