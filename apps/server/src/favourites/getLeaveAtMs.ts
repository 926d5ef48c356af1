import { MINUTE_MS } from '@departure-tracker/domain';

import { resolveLiveJourney } from '../journeys/resolveLiveJourney';
import type { ScheduledJourney } from '../journeys/ScheduledJourney';
import type { TransitState } from '../transit/TransitState';

/** A train's doors close before its departure time. */
const DOOR_CLOSING_MS = MINUTE_MS;

function getDoorToDepartureMs({ legs }: ScheduledJourney, accessTimeMin: number): number {
  const isTrain = legs[0].run.trip.line.mode === 'train';
  return accessTimeMin * MINUTE_MS + (isTrain ? DOOR_CLOSING_MS : 0);
}

/** When to leave for a journey. A delay never moves it later, because vehicles make up time. */
export function getLeaveAtMs(
  journey: ScheduledJourney,
  accessTimeMin: number,
  state: TransitState,
): number {
  const departureMs = Math.min(journey.departureMs, resolveLiveJourney(journey, state).departureMs);
  return departureMs - getDoorToDepartureMs(journey, accessTimeMin);
}

/** When to leave if the predicted delay holds. Undefined for a delay of under a minute. */
export function findDelayedLeaveAtMs(
  journey: ScheduledJourney,
  accessTimeMin: number,
  state: TransitState,
): number | undefined {
  const { departureMs } = resolveLiveJourney(journey, state);
  return departureMs - journey.departureMs >= MINUTE_MS
    ? departureMs - getDoorToDepartureMs(journey, accessTimeMin)
    : undefined;
}
