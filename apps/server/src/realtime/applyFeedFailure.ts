import type { FeedName } from '../feeds/FeedUpdate';
import type { RealtimeSnapshot } from './RealtimeSnapshot';

/** Marks a feed as stale and keeps its data. A feed that has never answered is stale already. */
export function applyFeedFailure(snapshot: RealtimeSnapshot, feedName: FeedName): RealtimeSnapshot {
  const feedState = snapshot.feedStates[feedName];
  if (!feedState) {
    return snapshot;
  }
  return {
    ...snapshot,
    feedStates: { ...snapshot.feedStates, [feedName]: { ...feedState, hasLastPollFailed: true } },
  };
}
