import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import { findSentEntry, type LogEntry, type SentEntry } from '../deduplication';
import { DELAY_KEY } from './disruptionKeys';

const UPDATE_GROWTH_MIN = 10;

/** Finds the delay of a delayed journey, unless it is only estimated from the inbound vehicle. */
export function findPredictedDelayMin({ progress, currentLeg }: LiveJourney): number | undefined {
  const isEstimate = currentLeg.liveRun.estimatedDelaySeconds !== null;
  return progress.status === 'delayed' && !isEstimate ? progress.delayMin : undefined;
}

/** A delay is sent once, and once more when it exceeds the delay that was sent by 10 minutes. */
export function findDelay(
  journey: LiveJourney,
  sentEntries: readonly SentEntry[],
): LogEntry | undefined {
  const delayMin = findPredictedDelayMin(journey);
  // The delay of a run that skips the rider's stop is of no use to them.
  if (delayMin === undefined || !journey.isServed) {
    return undefined;
  }
  const sentDelayMin = findSentEntry(sentEntries, DELAY_KEY)?.delayMin;
  const hasGrown = sentDelayMin !== undefined && delayMin - sentDelayMin >= UPDATE_GROWTH_MIN;
  const tripId = journey.currentLeg.liveRun.run.trip.id;
  return { deduplicationKey: hasGrown ? 'delayUpdate' : DELAY_KEY, delayMin, tripId };
}
