import { SECOND_MS } from '../time/durations';

const INITIAL_RETRY_DELAYS_MS = [5 * SECOND_MS, 15 * SECOND_MS];
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** Backoff after `failureCount` consecutive failures: 5 s, 15 s, then 60 s each time. */
export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
