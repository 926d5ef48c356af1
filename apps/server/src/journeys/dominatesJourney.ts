import type { ScheduledJourney } from './ScheduledJourney';

/** A journey with either scheduled or predicted times. */
type ComparableJourney = Pick<
  ScheduledJourney,
  'id' | 'departureMs' | 'arrivalMs' | 'connectionCount'
> & { legs: readonly unknown[] };

/**
 * Whether `journey` makes the two-leg `otherJourney` pointless: it leaves no earlier, arrives no
 * later and has no more connections. Of equals, a direct journey wins, else the lower id.
 */
export function dominatesJourney(
  journey: ComparableJourney,
  otherJourney: ComparableJourney,
): boolean {
  const isNoWorse =
    journey.departureMs >= otherJourney.departureMs &&
    journey.arrivalMs <= otherJourney.arrivalMs &&
    journey.connectionCount <= otherJourney.connectionCount;
  return (
    otherJourney.legs.length === 2 &&
    isNoWorse &&
    (journey.departureMs > otherJourney.departureMs ||
      journey.arrivalMs < otherJourney.arrivalMs ||
      journey.connectionCount < otherJourney.connectionCount ||
      journey.legs.length === 1 ||
      journey.id < otherJourney.id)
  );
}
