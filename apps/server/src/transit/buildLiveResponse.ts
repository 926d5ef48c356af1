import type { LiveResponse } from '@departure-tracker/domain';

import type { FeedName } from '../feeds/FeedUpdate';
import { getStaleSinceMs } from '../realtime/getStaleSinceMs';
import { formatInstant } from '../time/formatInstant';
import type { TransitState } from './TransitState';

/** Adds `generatedAt` to `content`, and `staleSince` for the first of `feedNames` that is stale. */
export function buildLiveResponse<Content extends object>(
  { snapshot, nowMs }: TransitState,
  content: Content,
  feedNames: FeedName[] = ['tripUpdates'],
): LiveResponse & Content {
  const staleSinceMs = feedNames
    .map((feedName) => getStaleSinceMs(snapshot, feedName, nowMs))
    .find((timeMs) => timeMs !== null);
  return {
    // Never repeats, so it would only evict useful entries from the cache of formatInstant.
    generatedAt: new Date(nowMs).toISOString(),
    staleSince: staleSinceMs === undefined ? null : formatInstant(staleSinceMs),
    ...content,
  };
}
