import { SECOND_MS } from '@departure-tracker/domain';

import { RecurringTask } from '../tasks/RecurringTask';
import { claimPushes } from './claimPushes';
import { dropObsoletePushes } from './dropObsoletePushes';
import { listDuePushIds } from './listDuePushIds';
import { logPushAttempts } from './logPushAttempts';
import type { PushDeliveryContext } from './PushDeliveryContext';
import type { PushSender } from './PushSender';
import { recordPushAttempts } from './recordPushAttempts';
import { sendPushBatch } from './sendPushBatch';

/** Finds retries and expired claims. A process that queues pushes calls `runNow` instead. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;
const SEND_TIMEOUT_MS = 10 * SECOND_MS;
const PUSH_BATCH_SIZE = 250;
/** One worker sends while the other waits for the database. */
const WORKER_COUNT = 2;

interface PushDeliveryOptions extends PushDeliveryContext {
  /** Undefined when the platform has no credentials: its pushes are dropped as they expire. */
  pushSender: PushSender | undefined;
}

async function deliverBatch(
  context: PushDeliveryContext,
  pushSender: PushSender,
  ids: readonly string[],
): Promise<void> {
  const claimedAtMs = context.clock.getNowMs();
  const pushes = await claimPushes(context.database, ids, claimedAtMs);
  const attempts = await sendPushBatch(pushSender, pushes, SEND_TIMEOUT_MS);
  await recordPushAttempts(context, attempts, claimedAtMs);
  logPushAttempts(context, attempts);
}

async function deliverDuePushes(
  context: PushDeliveryContext,
  pushSender: PushSender,
  stopSignal: AbortSignal,
): Promise<void> {
  const remainingIds = await listDuePushIds(context);
  const workers = Array.from({ length: WORKER_COUNT }, async () => {
    while (remainingIds.length > 0 && !stopSignal.aborted) {
      await deliverBatch(context, pushSender, remainingIds.splice(0, PUSH_BATCH_SIZE));
    }
  });
  // One worker's error must not end the run while another is still sending.
  await Promise.all(workers).finally(() => Promise.allSettled(workers));
}

/**
 * Delivers one platform's pushes, so that an outage of one service does not delay the other.
 * Stopping the task completes the pushes being sent and leaves the rest in the outbox.
 */
export function createPushDeliveryTask(options: PushDeliveryOptions): RecurringTask {
  const { pushSender, ...context } = options;
  return new RecurringTask({
    name: `Push delivery to ${context.platform}`,
    intervalMs: POLL_INTERVAL_MS,
    logger: context.logger,
    async runTask(stopSignal) {
      await dropObsoletePushes(context);
      if (pushSender) {
        await deliverDuePushes(context, pushSender, stopSignal);
      }
    },
  });
}
