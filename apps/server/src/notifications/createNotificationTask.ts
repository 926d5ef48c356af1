import { SECOND_MS } from '@departure-tracker/domain';
import type { Logger } from 'pino';

import type { Database } from '../database/Database';
import type { FeedName } from '../feeds/FeedUpdate';
import type { RegionConfig } from '../region/RegionConfig';
import { RecurringTask } from '../tasks/RecurringTask';
import type { TransitStore } from '../transit/TransitStore';
import { evaluateFavourites } from './evaluation/evaluateFavourites';
import { evaluateSubscriptions } from './evaluation/evaluateSubscriptions';
import { FavouriteIndex } from './evaluation/FavouriteIndex';
import { iterateDueBatches } from './evaluation/iterateDueBatches';
import { createRuleContext } from './RuleContext';

/** The most that a reminder is late when no snapshot triggers an evaluation. */
const INTERVAL_MS = 10 * SECOND_MS;

interface NotificationDependencies {
  database: Database;
  store: TransitStore;
  region: RegionConfig;
  feedNames: readonly FeedName[];
  logger: Logger;
  /** Called after each commit that added to the outbox. */
  onPushesQueued: () => void;
}

/** Evaluates the notification rules. Call its `requestRun` after each new snapshot. */
export function createNotificationTask(dependencies: NotificationDependencies): RecurringTask {
  const { database, store, region, feedNames, logger, onPushesQueued } = dependencies;
  const favouriteIndex = new FavouriteIndex();

  function reportQueuedPushes(pushCount: number): void {
    if (pushCount > 0) {
      logger.info({ pushCount }, 'Queued pushes');
      onPushesQueued();
    }
  }

  async function runTask(signal: AbortSignal): Promise<void> {
    const state = store.findState();
    if (!state) {
      return;
    }
    const context = createRuleContext(state, { guarantee: region.guarantee, feedNames });
    await favouriteIndex.refreshTrips(database, state);

    for (const batch of iterateDueBatches(favouriteIndex.iterateActiveRuns(state), context)) {
      signal.throwIfAborted();
      reportQueuedPushes(await evaluateFavourites(database, batch, context));
    }
    reportQueuedPushes(await evaluateSubscriptions(database, context));
  }

  return new RecurringTask({
    name: 'Notification evaluation',
    intervalMs: INTERVAL_MS,
    logger,
    runTask,
  });
}
