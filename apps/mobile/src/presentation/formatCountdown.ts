import { type Instant, MINUTE_MS } from '@departure-tracker/domain';

import type { Freshness } from './Freshness';

/** Returns "now" or "in 12 min", rounded down; undefined from an hour ahead or without live data. */
export function formatCountdown(
  instant: Instant,
  nowMs: number,
  freshness: Freshness,
): string | undefined {
  const countdownMin = Math.floor((Date.parse(instant) - nowMs) / MINUTE_MS);
  if (freshness !== 'live' || countdownMin >= 60) {
    return undefined;
  }
  return countdownMin > 0 ? `in ${countdownMin} min` : 'now';
}
