import type { Logger } from 'pino';

import { applyFeedFailure } from '../realtime/applyFeedFailure';
import { applyFeedUpdate } from '../realtime/applyFeedUpdate';
import { RecurringTask } from '../tasks/RecurringTask';
import type { Clock } from '../time/Clock';
import { formatInstant } from '../time/formatInstant';
import type { TransitStore } from '../transit/TransitStore';
import type { FeedSource, RealtimeFeed } from './FeedSource';

interface FeedTaskDependencies {
  feedSource: FeedSource;
  store: TransitStore;
  clock: Clock;
  logger: Logger;
}

/** Creates one polling task per realtime feed. Each also runs whenever a schedule is loaded. */
export function createFeedTasks(dependencies: FeedTaskDependencies): RecurringTask[] {
  const { feedSource, store, logger } = dependencies;
  const tasks = feedSource.realtimeFeeds.map(
    (feed) =>
      new RecurringTask({
        name: `Poll of ${feed.name}`,
        intervalMs: feed.pollIntervalMs,
        logger,
        runTask: (signal) => pollFeed(feed, signal, dependencies),
      }),
  );
  store.on('schedule', () => {
    for (const task of tasks) {
      void task.runNow();
    }
  });
  return tasks;
}

async function pollFeed(
  feed: RealtimeFeed,
  signal: AbortSignal,
  { store, clock, logger }: FeedTaskDependencies,
): Promise<void> {
  const schedule = store.findState()?.schedule;
  if (!schedule) {
    return;
  }
  try {
    const update = await feed.fetchUpdate({ schedule, nowMs: clock.getNowMs(), signal });
    // Read after the request, during which other feeds have replaced the snapshot.
    const state = store.getState();
    const snapshot = applyFeedUpdate(state, update);
    if (snapshot === state.snapshot) {
      logger.warn(
        { timestamp: formatInstant(update.timestampMs) },
        `Ignored a ${feed.name} response that is older than the previous one`,
      );
    } else {
      store.setSnapshot(snapshot);
    }
  } catch (error) {
    // A shutdown is not a failure of the feed.
    if (!signal.aborted) {
      store.setSnapshot(applyFeedFailure(store.getSnapshot(), feed.name));
    }
    throw error;
  }
}
