import {
  type AlternativesQuery,
  formatServiceTime,
  parseServiceTime,
} from '@departure-tracker/domain';

import type { TripSearch } from '../../platform/Navigation';

const ARRIVE_BY_LOOKBACK_SECONDS = 2 * 3600;

/** Alternatives takes a departure time, so an "Arrive by" search starts it two hours earlier. */
export function createAlternativesQuery({ arriveBy, ...query }: TripSearch): AlternativesQuery {
  if (!arriveBy || query.time === undefined) {
    return query;
  }
  const startSeconds = Math.max(0, parseServiceTime(query.time) - ARRIVE_BY_LOOKBACK_SECONDS);
  return { ...query, time: formatServiceTime(startSeconds) };
}
