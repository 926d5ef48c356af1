import { MINUTE_MS } from '@departure-tracker/domain';

import type { ScheduledJourney } from '../../journeys/ScheduledJourney';
import type { TimeRange } from '../../time/TimeRange';

/** From `leadMin` before the scheduled departure to the scheduled arrival. No delay moves it. */
export function getAlertWindow(journey: ScheduledJourney, leadMin: number): TimeRange {
  return { fromMs: journey.departureMs - leadMin * MINUTE_MS, toMs: journey.arrivalMs };
}

export function isInAlertWindow(
  journey: ScheduledJourney,
  leadMin: number,
  nowMs: number,
): boolean {
  const { fromMs, toMs } = getAlertWindow(journey, leadMin);
  return fromMs <= nowMs && nowMs <= toMs;
}

export function hasAlertWindowOpened(
  journey: ScheduledJourney,
  leadMin: number,
  nowMs: number,
): boolean {
  return getAlertWindow(journey, leadMin).fromMs <= nowMs;
}
