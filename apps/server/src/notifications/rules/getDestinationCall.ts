import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { LiveCall } from '../../runs/resolveLiveCall';

export function getDestinationCall({ legs }: LiveJourney): LiveCall {
  const [firstLeg, lastLeg = firstLeg] = legs;
  return lastLeg.alighting;
}
