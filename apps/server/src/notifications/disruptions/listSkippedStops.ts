import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { LogEntry } from '../deduplication';

/** Lists the stations where the rider boards, changes or alights and the vehicle will not stop. */
export function listSkippedStationIds({ legs, isServed }: LiveJourney): string[] {
  if (isServed) {
    return [];
  }
  const skippedCalls = legs
    .flatMap((leg) => [leg.boarding, leg.alighting])
    .filter((liveCall) => liveCall.isSkipped);
  return [...new Set(skippedCalls.map(({ call }) => call.stationId))];
}

export function listSkippedStops(journey: LiveJourney): LogEntry[] {
  return listSkippedStationIds(journey).map((stationId) => ({
    deduplicationKey: `skipped:${stationId}`,
  }));
}
