import {
  getBoardingStop,
  HOUR_MS,
  type Instant,
  type Journey,
  type NextRun,
} from '@departure-tracker/domain';

import type { Freshness } from '../../presentation/Freshness';

export type MatchedRun = NextRun & { journey: Journey; leaveAt: Instant };

function isMatchedRun(nextRun: NextRun): nextRun is MatchedRun {
  return nextRun.journey !== null && nextRun.leaveAt !== null;
}

/**
 * Selects the run for the leave-time card: the next one that the rider must leave for within an
 * hour, because riders save consecutive trains; otherwise the earliest, which may be under way.
 */
export function findLeadingRun(
  nextRuns: NextRun[],
  nowMs: number,
  freshness: Freshness,
): MatchedRun | undefined {
  const matchedRuns = nextRuns
    .filter(isMatchedRun)
    // The cache can hold yesterday's run, whose delay or cancellation would read as today's.
    .filter(({ journey }) => freshness !== 'cached' || Date.parse(journey.arriveAt) > nowMs)
    .sort((first, second) => Date.parse(first.leaveAt) - Date.parse(second.leaveAt));

  const imminentRun = matchedRuns.find(
    ({ journey, leaveAt }) =>
      !getBoardingStop(journey).hasDeparted && Date.parse(leaveAt) - nowMs < HOUR_MS,
  );
  return imminentRun ?? matchedRuns[0];
}
