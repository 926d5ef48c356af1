import { isUsable, type LiveJourney } from '../journeys/resolveLiveJourney';
import type { TransitState } from '../transit/TransitState';
import { findCatchableJourney } from './findCatchableJourney';

const ALTERNATIVE_DELAY_THRESHOLD_MIN = 15;

/**
 * Finds the journey to offer in place of a disrupted one: one that is cancelled, skips the rider's
 * stop or misses its connection, or that is 15 minutes late and arrives after the alternative.
 */
export function findAlternativeJourney(
  journey: LiveJourney,
  accessTimeMin: number,
  state: TransitState,
): LiveJourney | undefined {
  if (!isUsable(journey)) {
    return findCatchableJourney(journey, accessTimeMin, state);
  }
  if (journey.progress.delayMin < ALTERNATIVE_DELAY_THRESHOLD_MIN) {
    return undefined;
  }
  const alternative = findCatchableJourney(journey, accessTimeMin, state);
  return alternative && alternative.arrivalMs < journey.arrivalMs ? alternative : undefined;
}
