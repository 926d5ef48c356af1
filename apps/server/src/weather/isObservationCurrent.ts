import { HOUR_MS, MINUTE_MS } from '@departure-tracker/domain';

import type { WeatherObservation } from './WeatherTables';

/** Stations report hourly, so a limit of one hour would hide the weather before each report. */
const MAX_OBSERVATION_AGE_MS = 2 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

export function isObservationCurrent({ observedAt }: WeatherObservation, nowMs: number): boolean {
  const ageMs = nowMs - observedAt.getTime();
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_OBSERVATION_AGE_MS;
}
