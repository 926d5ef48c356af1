import type { TransitState } from '../transit/TransitState';
import { MIN_TRANSFER_MS } from './joinAtHub';
import { listUsableJourneys } from './listUsableJourneys';
import type { LiveJourney } from './resolveLiveJourney';

/** After a missed connection, finds the journey from the hub that arrives first. */
export function findOnwardJourney(
  { legs, connectionStatus }: LiveJourney,
  state: TransitState,
): LiveJourney | undefined {
  const [firstLeg, missedLeg] = legs;
  if (!missedLeg || connectionStatus !== 'missed') {
    return undefined;
  }
  return listUsableJourneys(
    { originId: missedLeg.boarding.call.stationId, destId: missedLeg.alighting.call.stationId },
    firstLeg.alighting.arrivalMs + MIN_TRANSFER_MS,
    state,
  )[0];
}
