import { groupBy } from '../collections/groupBy';
import { logDroppedPushes } from './logDroppedPushes';
import type { PushDeliveryContext } from './PushDeliveryContext';
import type { PushAttempt } from './sendPushBatch';

/** Logs each dropped push. Temporary failures come in thousands, so they get one line a reason. */
export function logPushAttempts(
  context: PushDeliveryContext,
  attempts: readonly PushAttempt[],
): void {
  const droppedPushes = attempts
    .filter((attempt) => attempt.outcome === 'rejected' || attempt.outcome === 'unregistered')
    .map((attempt) => ({
      ...attempt.push,
      reason: attempt.outcome === 'rejected' ? attempt.reason : 'unregistered',
    }));
  logDroppedPushes(context, droppedPushes);

  const { platform, logger } = context;
  const failures = attempts.filter((attempt) => attempt.outcome === 'temporaryFailure');
  for (const [reason, group] of groupBy(failures, (failure) => failure.reason)) {
    logger.warn({ platform, pushCount: group.length, reason }, 'Pushes failed temporarily');
  }
}
