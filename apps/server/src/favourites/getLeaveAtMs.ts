import { MINUTE_MS } from '@departure-tracker/domain';

import type { LiveJourney } from '../journeys/resolveLiveJourney';

/** A train's doors close before its departure time. */
const DOOR_CLOSING_MS = MINUTE_MS;

function getLeadTimeMs({ legs }: LiveJourney, accessTimeMin: number): number {
  const isTrain = legs[0].liveRun.run.trip.line.mode === 'train';
  return accessTimeMin * MINUTE_MS + (isTrain ? DOOR_CLOSING_MS : 0);
}

/** When to leave for a journey. A delay never moves it later, because vehicles make up time. */
export function getLeaveAtMs(journey: LiveJourney, accessTimeMin: number): number {
  const departureMs = Math.min(journey.scheduledJourney.departureMs, journey.departureMs);
  return departureMs - getLeadTimeMs(journey, accessTimeMin);
}

/** When to leave if the predicted delay holds. Undefined for a delay of under a minute. */
export function findDelayedLeaveAtMs(
  journey: LiveJourney,
  accessTimeMin: number,
): number | undefined {
  const isLate = journey.departureMs - journey.scheduledJourney.departureMs >= MINUTE_MS;
  return isLate ? journey.departureMs - getLeadTimeMs(journey, accessTimeMin) : undefined;
}
