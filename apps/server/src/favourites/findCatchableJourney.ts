import { MINUTE_MS } from '@departure-tracker/domain';

import { getStationPair } from '../journeys/getStationPair';
import { listUsableJourneys } from '../journeys/listUsableJourneys';
import type { LiveJourney } from '../journeys/resolveLiveJourney';
import type { TransitState } from '../transit/TransitState';
import { getLeaveAtMs } from './getLeaveAtMs';

/**
 * Finds the other journey with the earliest arrival whose leave time has not passed. It departs
 * no earlier than `journey` was scheduled to, because the rider has planned for that time.
 */
export function findCatchableJourney(
  journey: LiveJourney,
  accessTimeMin: number,
  state: TransitState,
): LiveJourney | undefined {
  const { scheduledJourney } = journey;
  const readyAtMs = Math.max(scheduledJourney.departureMs, state.nowMs + accessTimeMin * MINUTE_MS);
  return listUsableJourneys(getStationPair(scheduledJourney), readyAtMs, state).find(
    (candidate) =>
      candidate.id !== journey.id && getLeaveAtMs(candidate, accessTimeMin) >= state.nowMs,
  );
}
