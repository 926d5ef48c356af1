import type { Instant } from '@departure-tracker/domain';

export function formatInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}
