import type { Instant } from '@departure-tracker/domain';
import { LRUCache } from 'lru-cache';

/** Holds every minute of 30 days of timetable, and as many predicted times. */
const instantsByEpochMs = new LRUCache<number, Instant>({
  max: 100_000,
  memoMethod: (epochMs) => new Date(epochMs).toISOString(),
});

/** Memoised, because `toISOString` would cost more than the rest of a board row. */
export function formatInstant(epochMs: number): Instant {
  return instantsByEpochMs.memo(epochMs);
}
