import type { PushDeliveryContext } from './PushDeliveryContext';
import type { PushAttempt } from './sendPushBatch';

/** Logs each dropped push. Temporary failures come in thousands, so they get one line a reason. */
export function logPushAttempts(
  { platform, logger }: PushDeliveryContext,
  attempts: readonly PushAttempt[],
): void {
  const pushCountByReason = new Map<string, number>();
  for (const attempt of attempts) {
    if (attempt.outcome === 'temporaryFailure') {
      pushCountByReason.set(attempt.reason, (pushCountByReason.get(attempt.reason) ?? 0) + 1);
    } else if (attempt.outcome !== 'delivered') {
      const { installId, collapseId, failureCount } = attempt.push;
      const reason = attempt.outcome === 'rejected' ? attempt.reason : 'unregistered';
      logger.warn({ platform, installId, collapseId, failureCount, reason }, 'Push dropped');
    }
  }
  for (const [reason, pushCount] of pushCountByReason) {
    logger.warn({ platform, pushCount, reason }, 'Pushes failed temporarily');
  }
}
