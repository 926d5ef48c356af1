import type { FeedName } from '../../feeds/FeedUpdate';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import { getStaleSinceMs } from '../../realtime/getStaleSinceMs';
import type { LiveRun } from '../../runs/resolveLiveRun';
import { findSentEntry, type LogEntry, type SentEntry } from '../deduplication';
import type { RuleContext } from '../RuleContext';
import { formatCancellationKey, REINSTATEMENT_KEY } from './disruptionKeys';

/**
 * A cancellation is also absent when its feed is stale, or when only another process has polled it.
 * So every feed that can cancel a run must be current, and no older than the cancellation's push.
 */
function areFeedsCurrentSince(sinceMs: number, { state, feedNames }: RuleContext): boolean {
  const { snapshot, nowMs } = state;
  const isCurrent = (feedName: FeedName): boolean =>
    getStaleSinceMs(snapshot, feedName, nowMs) === null &&
    (snapshot.feedStates[feedName]?.timestampMs ?? 0) >= sinceMs;
  // A standard GTFS-Realtime source has no cancellations feed.
  const hasCancellationsFeed = feedNames.includes('cancellations');
  return isCurrent('tripUpdates') && (!hasCancellationsFeed || isCurrent('cancellations'));
}

/** Trip updates omit most upcoming runs, but list every run that is under way. */
function isUpcomingOrListed({ run, prediction, nowMs }: LiveRun): boolean {
  return nowMs <= run.startMs || prediction?.isListed === true;
}

/** Finds the reversal of a cancellation that was sent to the recipient. */
export function findReinstatement(
  { legs, progress }: LiveJourney,
  sentEntries: readonly SentEntry[],
  context: RuleContext,
): LogEntry | undefined {
  const isReinstated =
    progress.status !== 'cancelled' &&
    legs.some(({ liveRun }) => {
      const entry = findSentEntry(sentEntries, formatCancellationKey(liveRun.run));
      return entry && isUpcomingOrListed(liveRun) && areFeedsCurrentSince(entry.sentAtMs, context);
    });
  return isReinstated ? { deduplicationKey: REINSTATEMENT_KEY } : undefined;
}
