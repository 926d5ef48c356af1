import { HOUR_MS } from '@departure-tracker/domain';

import { getMaxDelayMs } from '../runs/getMaxDelayMs';
import { getEarliestDepartureMs } from '../runs/resolveLiveCall';
import type { TransitState } from '../transit/TransitState';
import { iterateJourneys } from './iterateJourneys';
import { isUsable, type LiveJourney, resolveLiveJourney } from './resolveLiveJourney';
import type { StationPair } from './ScheduledJourney';

export const ALTERNATIVES_WINDOW_MS = 3 * HOUR_MS;

/** Orders by arrival, then prefers fewer connections, then a later departure. */
export function compareByArrival(first: LiveJourney, second: LiveJourney): number {
  return (
    first.arrivalMs - second.arrivalMs ||
    first.connectionCount - second.connectionCount ||
    second.departureMs - first.departureMs
  );
}

/**
 * Lists, by predicted arrival, the usable journeys that a rider who is on the platform at
 * `readyAtMs` can board in the following 3 hours. Dominated journeys are included.
 */
export function listUsableJourneys(
  { originId, destId }: StationPair,
  readyAtMs: number,
  state: TransitState,
): LiveJourney[] {
  const candidates = iterateJourneys(
    state.schedule,
    { originId, destId, orderBy: 'departureMs' },
    { fromMs: readyAtMs - getMaxDelayMs(state), toMs: readyAtMs + ALTERNATIVES_WINDOW_MS },
  );
  const usableJourneys: LiveJourney[] = [];
  for (const { journey } of candidates) {
    const liveJourney = resolveLiveJourney(journey, state);
    const [{ boarding }] = liveJourney.legs;
    if (getEarliestDepartureMs(boarding) >= readyAtMs && isUsable(liveJourney)) {
      usableJourneys.push(liveJourney);
    }
  }
  return usableJourneys.sort(compareByArrival);
}
