import { formatClockTime, HOUR_MS } from '@departure-tracker/domain';

import { parseLocalDateTime } from '../../time/zonedTime';

/**
 * Converts a local time that is close to `nowMs`. When the clocks go back, an hour of local times
 * occurs twice; always taking the first would make current data look an hour old.
 */
export function parseRecentTime(localDateTime: string, timeZone: string, nowMs: number): number {
  const firstMs = parseLocalDateTime(localDateTime, timeZone);
  const repeatedMs = firstMs + HOUR_MS;
  const isRepetitionNearer =
    nowMs - firstMs > HOUR_MS / 2 &&
    formatClockTime(repeatedMs, timeZone) === formatClockTime(firstMs, timeZone);
  return isRepetitionNearer ? repeatedMs : firstMs;
}
