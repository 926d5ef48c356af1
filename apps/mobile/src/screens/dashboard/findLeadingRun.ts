import {
  type Favourite,
  getBoardingStop,
  HOUR_MS,
  type Instant,
  type Journey,
  type NextRun,
  type NextRunsResponse,
} from '@departure-tracker/domain';

export type MatchedRun = NextRun & { journey: Journey; leaveAt: Instant };

function isMatchedRun(nextRun: NextRun): nextRun is MatchedRun {
  return nextRun.journey !== null && nextRun.leaveAt !== null;
}

/**
 * Selects the run for the leave-time card: the next one that the rider must leave for within an
 * hour, because riders save consecutive trains; otherwise the earliest, which may be under way.
 */
export function findLeadingRun(
  favourites: Favourite[],
  { nextRuns, generatedAt }: NextRunsResponse,
): MatchedRun | undefined {
  const matchedRuns = nextRuns
    .filter(isMatchedRun)
    // A cached response can include a favourite that has since been deleted.
    .filter(({ favouriteId }) => favourites.some(({ id }) => id === favouriteId))
    .sort((first, second) => Date.parse(first.leaveAt) - Date.parse(second.leaveAt));

  const imminentRun = matchedRuns.find(
    ({ journey, leaveAt }) =>
      !getBoardingStop(journey).hasDeparted &&
      Date.parse(leaveAt) - Date.parse(generatedAt) < HOUR_MS,
  );
  return imminentRun ?? matchedRuns[0];
}
