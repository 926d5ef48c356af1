import { formatClockTime } from '@departure-tracker/domain';

import { findAlternativeJourney } from '../../favourites/findAlternativeJourney';
import { findOnwardJourney } from '../../journeys/findOnwardJourney';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { TransitState } from '../../transit/TransitState';

function isRiderOnBoard({ legs: [{ liveRun, boarding }] }: LiveJourney): boolean {
  return boarding.hasDeparted && !boarding.isSkipped && !liveRun.isCancelled;
}

function findSoonerJourney(
  journey: LiveJourney,
  accessTimeMin: number,
  state: TransitState,
): LiveJourney | undefined {
  const alternative = findAlternativeJourney(journey, accessTimeMin, state);
  // After a missed connection, the time to beat is that of the next onward run.
  const onwardArrivalMs = findOnwardJourney(journey, state)?.arrivalMs ?? Infinity;
  return alternative && alternative.arrivalMs < onwardArrivalMs ? alternative : undefined;
}

/** Names the journey to take instead, if the rider can still catch one that arrives sooner. */
export function describeAlternative(
  journey: LiveJourney,
  accessTimeMin: number,
  state: TransitState,
): string | undefined {
  const alternative = !isRiderOnBoard(journey) && findSoonerJourney(journey, accessTimeMin, state);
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
