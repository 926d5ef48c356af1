import { MINUTE_MS } from '@departure-tracker/domain';

import type { ScheduledJourney } from '../../journeys/ScheduledJourney';

export function hasAlertWindowOpened(
  journey: ScheduledJourney,
  leadMin: number,
  nowMs: number,
): boolean {
  return journey.departureMs - leadMin * MINUTE_MS <= nowMs;
}

/** From `leadMin` before the scheduled departure to the scheduled arrival. No delay moves it. */
export function isInAlertWindow(
  journey: ScheduledJourney,
  leadMin: number,
  nowMs: number,
): boolean {
  return hasAlertWindowOpened(journey, leadMin, nowMs) && nowMs <= journey.arrivalMs;
}
