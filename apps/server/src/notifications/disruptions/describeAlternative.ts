import { formatClockTime } from '@departure-tracker/domain';

import { findAlternativeJourney } from '../../favourites/findAlternativeJourney';
import { buildJourney } from '../../journeys/buildJourney';
import { type LiveJourney, resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import type { TransitState } from '../../transit/TransitState';

function isRiderOnBoard({ legs: [{ liveRun, boarding }] }: LiveJourney): boolean {
  return boarding.hasDeparted && !boarding.isSkipped && !liveRun.isCancelled;
}

function findSoonerJourney(
  journey: LiveJourney,
  accessTimeMin: number,
  state: TransitState,
): LiveJourney | undefined {
  const scheduledAlternative =
    !isRiderOnBoard(journey) &&
    findAlternativeJourney(journey.scheduledJourney, accessTimeMin, state);
  if (!scheduledAlternative) {
    return undefined;
  }
  const alternative = resolveLiveJourney(scheduledAlternative, state);
  // After a missed connection, the time to beat is that of the next onward run.
  const { onwardArriveAt } = buildJourney(journey.scheduledJourney, state);
  const isSooner = !onwardArriveAt || alternative.arrivalMs < Date.parse(onwardArriveAt);
  return isSooner ? alternative : undefined;
}

/** Names the journey to take instead, if the rider can still catch one that arrives sooner. */
export function describeAlternative(
  journey: LiveJourney,
  accessTimeMin: number,
  state: TransitState,
): string | undefined {
  const alternative = findSoonerJourney(journey, accessTimeMin, state);
  if (!alternative) {
    return undefined;
  }
  const { timeZone } = state.schedule;
  const departureTime = formatClockTime(alternative.departureMs, timeZone);
  const arrivalTime = formatClockTime(alternative.arrivalMs, timeZone);
  // The other mode leaves from another part of the station.
  const { mode } = alternative.legs[0].liveRun.run.trip.line;
  const modeNote = mode === journey.legs[0].liveRun.run.trip.line.mode ? '' : ` ${mode}`;
  return `Next: ${departureTime}${modeNote}, arrives ${arrivalTime}.`;
}
