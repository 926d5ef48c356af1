import type { Favourite, NextRun } from '@departure-tracker/domain';

import { buildJourney } from '../journeys/buildJourney';
import { resolveLiveJourney } from '../journeys/resolveLiveJourney';
import type { ScheduledJourney } from '../journeys/ScheduledJourney';
import { formatInstant } from '../time/formatInstant';
import { getToday } from '../time/localDays';
import type { TransitState } from '../transit/TransitState';
import { findAlternativeJourney, findCatchableJourney } from './findAlternativeJourney';
import { getFavouriteMatches } from './getFavouriteMatches';
import { findDelayedLeaveAtMs, getLeaveAtMs } from './getLeaveAtMs';
import { getShiftMin } from './getShiftMin';

/** A cancelled run stays the next run until its scheduled arrival, so that the rider sees it. */
function isFinished(journey: ScheduledJourney, state: TransitState): boolean {
  const { status } = resolveLiveJourney(journey, state).progress;
  return status === 'cancelled' ? state.nowMs >= journey.arrivalMs : status === 'completed';
}

export function buildNextRun(favourite: Favourite, state: TransitState): NextRun {
  const { id: favouriteId, accessTimeMin, schedDepTime } = favourite;
  const matches = getFavouriteMatches(state.schedule, favourite, getToday(state));
  const journey = [matches.yesterday, matches.today, matches.later].find(
    (match) => match && !isFinished(match, state),
  );
  if (!journey) {
    return {
      favouriteId,
      journey: null,
      isRunningToday: matches.today !== undefined,
      shiftMin: 0,
      leaveAt: null,
      delayedLeaveAt: null,
      alternativeJourney: null,
      alternativeLeaveAt: null,
      closestJourney: matches.closest ? buildJourney(matches.closest, state) : null,
    };
  }

  const leaveAtMs = getLeaveAtMs(journey, accessTimeMin, state);
  const delayedLeaveAtMs = findDelayedLeaveAtMs(journey, accessTimeMin, state);
  const { hasDeparted } = resolveLiveJourney(journey, state).legs[0].boarding;
  const isTooLateToCatch = !hasDeparted && state.nowMs > (delayedLeaveAtMs ?? leaveAtMs);
  const alternative = isTooLateToCatch
    ? findCatchableJourney(journey, accessTimeMin, state)?.scheduledJourney
    : findAlternativeJourney(journey, accessTimeMin, state);

  return {
    favouriteId,
    journey: buildJourney(journey, state),
    isRunningToday: matches.today !== undefined || journey === matches.yesterday,
    shiftMin: getShiftMin(journey, schedDepTime),
    leaveAt: formatInstant(leaveAtMs),
    delayedLeaveAt: delayedLeaveAtMs === undefined ? null : formatInstant(delayedLeaveAtMs),
    alternativeJourney: alternative ? buildJourney(alternative, state) : null,
    alternativeLeaveAt: alternative
      ? formatInstant(getLeaveAtMs(alternative, accessTimeMin, state))
      : null,
    closestJourney: null,
  };
}
