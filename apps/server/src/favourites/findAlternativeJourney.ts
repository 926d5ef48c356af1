import { MINUTE_MS } from '@departure-tracker/domain';

import { getStationPair } from '../journeys/getStationPair';
import { listUsableJourneys } from '../journeys/listUsableJourneys';
import { isUsable, type LiveJourney, resolveLiveJourney } from '../journeys/resolveLiveJourney';
import type { ScheduledJourney } from '../journeys/ScheduledJourney';
import type { TransitState } from '../transit/TransitState';
import { getLeaveAtMs } from './getLeaveAtMs';

const ALTERNATIVE_DELAY_THRESHOLD_MIN = 15;

/**
 * Finds the other journey with the earliest arrival whose leave time has not passed. It departs
 * no earlier than `journey` was scheduled to, because the rider has planned for that time.
 */
export function findCatchableJourney(
  journey: ScheduledJourney,
  accessTimeMin: number,
  state: TransitState,
): LiveJourney | undefined {
  const readyAtMs = Math.max(journey.departureMs, state.nowMs + accessTimeMin * MINUTE_MS);
  return listUsableJourneys(getStationPair(journey), readyAtMs, state).find(
    ({ id, scheduledJourney }) =>
      id !== journey.id && getLeaveAtMs(scheduledJourney, accessTimeMin, state) >= state.nowMs,
  );
}

/**
 * Finds the journey to offer in place of a disrupted one: one that is cancelled, skips the rider's
 * stop or misses its connection, or that is 15 minutes late and arrives after the alternative.
 */
export function findAlternativeJourney(
  journey: ScheduledJourney,
  accessTimeMin: number,
  state: TransitState,
): ScheduledJourney | undefined {
  const liveJourney = resolveLiveJourney(journey, state);
  if (!isUsable(liveJourney)) {
    return findCatchableJourney(journey, accessTimeMin, state)?.scheduledJourney;
  }
  if (liveJourney.progress.delayMin < ALTERNATIVE_DELAY_THRESHOLD_MIN) {
    return undefined;
  }
  const alternative = findCatchableJourney(journey, accessTimeMin, state);
  return alternative && alternative.arrivalMs < liveJourney.arrivalMs
    ? alternative.scheduledJourney
    : undefined;
}
