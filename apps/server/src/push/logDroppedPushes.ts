import { groupBy } from '../collections/groupBy';
import type { PushDeliveryContext } from './PushDeliveryContext';

export interface DroppedPush {
  installId: string;
  collapseId: string;
  failureCount: number;
  reason: string;
}

/** Any other reason means wrong credentials or an outage, which the operator must act on. */
const ROUTINE_REASONS = new Set(['expired', 'superseded', 'unregistered', 'no push token']);

/** Logs a warning for each push, and one error, which Sentry receives, for each unusual reason. */
export function logDroppedPushes(
  { platform, logger }: PushDeliveryContext,
  droppedPushes: readonly DroppedPush[],
): void {
  for (const { installId, collapseId, failureCount, reason } of droppedPushes) {
    logger.warn({ platform, installId, collapseId, failureCount, reason }, 'Push dropped');
  }
  for (const [reason, pushes] of groupBy(droppedPushes, (push) => push.reason)) {
    if (!ROUTINE_REASONS.has(reason)) {
      logger.error({ platform, pushCount: pushes.length, reason }, 'Pushes are undeliverable');
    }
  }
}
