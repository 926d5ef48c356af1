import { getLocalDate, SECOND_MS } from '@departure-tracker/domain';

import type { FeedName } from '../feeds/FeedUpdate';
import { getStaleSinceMs } from '../realtime/getStaleSinceMs';
import { formatInstant } from '../time/formatInstant';
import type { TransitState } from '../transit/TransitState';
import type { FeedHealth, Health } from './healthSchema';

function buildFeedHealth({ snapshot, nowMs }: TransitState, feedName: FeedName): FeedHealth {
  const feedState = snapshot.feedStates[feedName];
  const staleSinceMs = getStaleSinceMs(snapshot, feedName, nowMs);
  return {
    ageSeconds: feedState ? Math.round((nowMs - feedState.timestampMs) / SECOND_MS) : null,
    droppedCount: feedState?.droppedCount ?? 0,
    staleSince: staleSinceMs === null ? null : formatInstant(staleSinceMs),
  };
}

/** `state` is undefined until a timetable is loaded; `outboxDepth` is null without the database. */
export function buildHealth(
  state: TransitState | undefined,
  feedNames: readonly FeedName[],
  outboxDepth: number | null,
): Health {
  const database = outboxDepth === null ? 'unreachable' : 'reachable';
  if (!state) {
    return { status: 'starting', timetable: null, feeds: {}, database, outboxDepth };
  }
  const { version, lastServiceDate, timeZone } = state.schedule;
  const feeds = Object.fromEntries(feedNames.map((name) => [name, buildFeedHealth(state, name)]));
  const isDegraded =
    database === 'unreachable' ||
    lastServiceDate < getLocalDate(state.nowMs, timeZone) ||
    Object.values(feeds).some((feed) => feed.staleSince !== null);
  return {
    status: isDegraded ? 'degraded' : 'ok',
    timetable: { version, lastServiceDate },
    feeds,
    database,
    outboxDepth,
  };
}
