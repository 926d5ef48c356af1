import type { Favourite, NextRun } from '@departure-tracker/domain';

import { buildJourney } from '../journeys/buildJourney';
import { type LiveJourney, resolveLiveJourney } from '../journeys/resolveLiveJourney';
import { formatInstant } from '../time/formatInstant';
import { getToday } from '../transit/localDays';
import type { TransitState } from '../transit/TransitState';
import { findAlternativeJourney } from './findAlternativeJourney';
import { findCatchableJourney } from './findCatchableJourney';
import { type FavouriteMatches, getFavouriteMatches } from './getFavouriteMatches';
import { findDelayedLeaveAtMs, getLeaveAtMs } from './getLeaveAtMs';
import { getShiftMin } from './getShiftMin';

/** A cancelled run stays the next run until its scheduled arrival, so that the rider sees it. */
function isFinished({ progress, scheduledJourney }: LiveJourney, nowMs: number): boolean {
  return progress.status === 'cancelled'
    ? nowMs >= scheduledJourney.arrivalMs
    : progress.status === 'completed';
}

function findNextJourney(matches: FavouriteMatches, state: TransitState): LiveJourney | undefined {
  for (const scheduledJourney of [matches.yesterday, matches.today, matches.later]) {
    const journey = scheduledJourney && resolveLiveJourney(scheduledJourney, state);
    if (journey && !isFinished(journey, state.nowMs)) {
      return journey;
    }
  }
  return undefined;
}

export function buildNextRun(favourite: Favourite, state: TransitState): NextRun {
  const { id: favouriteId, accessTimeMin, schedDepTime } = favourite;
  const matches = getFavouriteMatches(state.schedule, favourite, getToday(state));
  const journey = findNextJourney(matches, state);
  if (!journey) {
    const closestJourney = matches.closest && resolveLiveJourney(matches.closest, state);
    return {
      favouriteId,
      journey: null,
      isRunningToday: matches.today !== undefined,
      shiftMin: 0,
      leaveAt: null,
      delayedLeaveAt: null,
      alternativeJourney: null,
      alternativeLeaveAt: null,
      closestJourney: closestJourney ? buildJourney(closestJourney, state) : null,
    };
  }

  const leaveAtMs = getLeaveAtMs(journey, accessTimeMin);
  const delayedLeaveAtMs = findDelayedLeaveAtMs(journey, accessTimeMin);
  const isTooLateToCatch =
    !journey.legs[0].boarding.hasDeparted && state.nowMs > (delayedLeaveAtMs ?? leaveAtMs);
  const alternative = isTooLateToCatch
    ? findCatchableJourney(journey, accessTimeMin, state)
    : findAlternativeJourney(journey, accessTimeMin, state);

  return {
    favouriteId,
    journey: buildJourney(journey, state),
    isRunningToday: matches.today !== undefined || journey.scheduledJourney === matches.yesterday,
    shiftMin: getShiftMin(journey.scheduledJourney, schedDepTime),
    leaveAt: formatInstant(leaveAtMs),
    delayedLeaveAt: delayedLeaveAtMs === undefined ? null : formatInstant(delayedLeaveAtMs),
    alternativeJourney: alternative ? buildJourney(alternative, state) : null,
    alternativeLeaveAt: alternative
      ? formatInstant(getLeaveAtMs(alternative, accessTimeMin))
      : null,
    closestJourney: null,
  };
}
