import type { FeedName } from '../../feeds/FeedUpdate';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import { getStaleSinceMs } from '../../realtime/getStaleSinceMs';
import type { TransitState } from '../../transit/TransitState';
import { findSentEntry, type SentEntry } from '../rules/deduplication';
import type { Disruption } from './Disruption';
import { CANCELLATION_KEY } from './findCancellation';

export const REINSTATEMENT_KEY = 'reinstated';

/**
 * A cancellation is also absent when its feed is stale, or when only another process has polled it.
 * So every feed that can cancel a run must be current, and no older than the cancellation's push.
 */
function areFeedsCurrentSince(sinceMs: number, { snapshot, nowMs }: TransitState): boolean {
  const { feedStates } = snapshot;
  const isCurrent = (feedName: FeedName): boolean =>
    getStaleSinceMs(snapshot, feedName, nowMs) === null &&
    (feedStates[feedName]?.timestampMs ?? 0) >= sinceMs;
  // A standard GTFS-Realtime source has no cancellations feed.
  return isCurrent('tripUpdates') && (!feedStates.cancellations || isCurrent('cancellations'));
}

/** The reversal of a cancellation concerns only a recipient who was told of the cancellation. */
export function findReinstatement(
  { scheduledJourney, progress }: LiveJourney,
  sentEntries: readonly SentEntry[],
  state: TransitState,
): Disruption | undefined {
  const cancellation = findSentEntry(sentEntries, CANCELLATION_KEY);
  const isReinstated =
    cancellation &&
    progress.status !== 'cancelled' &&
    // The favourite may have been changed to another trip since.
    scheduledJourney.legs.some(({ run }) => run.trip.id === cancellation.tripId) &&
    areFeedsCurrentSince(cancellation.sentAtMs, state);
  return isReinstated ? { deduplicationKey: REINSTATEMENT_KEY } : undefined;
}
