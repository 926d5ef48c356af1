import type { Instant } from '@departure-tracker/domain';

/** Holds every minute of 30 days of timetable, and as many predicted times. */
const MAX_CACHED_INSTANT_COUNT = 100_000;

// Cleared when full: the bookkeeping of an LRU cache would cost as much as the lookup.
const instantsByEpochMs = new Map<number, Instant>();

/** Memoised, because `toISOString` would cost more than the rest of a board row. */
export function formatInstant(epochMs: number): Instant {
  let instant = instantsByEpochMs.get(epochMs);
  if (instant === undefined) {
    if (instantsByEpochMs.size === MAX_CACHED_INSTANT_COUNT) {
      instantsByEpochMs.clear();
    }
    instant = new Date(epochMs).toISOString();
    instantsByEpochMs.set(epochMs, instant);
  }
  return instant;
}
