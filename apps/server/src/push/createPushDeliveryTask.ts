import { SECOND_MS } from '@departure-tracker/domain';

import { RecurringTask } from '../tasks/RecurringTask';
import { claimDuePushes } from './claimDuePushes';
import { dropObsoletePushes } from './dropObsoletePushes';
import { logPushAttempts } from './logPushAttempts';
import type { PushDeliveryContext } from './PushDeliveryContext';
import type { PushSender } from './PushSender';
import { recordPushAttempts } from './recordPushAttempts';
import { sendPushBatch } from './sendPushBatch';

/** Finds retries and expired claims. A process that queues pushes calls `runNow` instead. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;
const SEND_TIMEOUT_MS = 10 * SECOND_MS;

interface PushDeliveryOptions extends PushDeliveryContext {
  /** Undefined when the platform has no credentials: its pushes are dropped as they expire. */
  pushSender: PushSender | undefined;
}

async function deliverDuePushes(
  context: PushDeliveryContext,
  pushSender: PushSender,
  stopSignal: AbortSignal,
): Promise<void> {
  while (!stopSignal.aborted) {
    const sentAtMs = context.clock.getNowMs();
    const pushes = await claimDuePushes(context.database, context.platform, sentAtMs);
    if (pushes.length === 0) {
      return;
    }
    const attempts = await sendPushBatch(pushSender, pushes, SEND_TIMEOUT_MS);
    await recordPushAttempts(context, attempts, sentAtMs);
    logPushAttempts(context, attempts);
  }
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
