import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { Disruption } from './Disruption';

export const CANCELLATION_KEY = 'cancelled';

export function findCancellation({ legs }: LiveJourney): Disruption | undefined {
  const cancelledRun = legs.find(({ liveRun }) => liveRun.isCancelled)?.liveRun.run;
  return cancelledRun && { deduplicationKey: CANCELLATION_KEY, tripId: cancelledRun.trip.id };
}
