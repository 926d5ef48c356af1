import { MINUTE_MS } from '@departure-tracker/domain';

import type { FeedName } from '../feeds/FeedUpdate';
import type { RealtimeSnapshot } from './RealtimeSnapshot';

const MAX_FEED_AGE_MS = 2 * MINUTE_MS;

/** Returns the time of the feed's last good response, or null while the feed is current. */
export function getStaleSinceMs(
  snapshot: RealtimeSnapshot,
  feedName: FeedName,
  nowMs: number,
): number | null {
  const feedState = snapshot.feedStates[feedName];
  if (!feedState) {
    return snapshot.createdAtMs;
  }
  const isStale = feedState.hasLastPollFailed || nowMs - feedState.timestampMs > MAX_FEED_AGE_MS;
  return isStale ? feedState.timestampMs : null;
}
