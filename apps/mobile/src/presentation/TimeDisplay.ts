import {
  formatClockTime,
  getLocalDate,
  type Instant,
  MINUTE_MS,
  type StopTime,
} from '@departure-tracker/domain';

import type { DisplayContext } from './DisplayContext';
import { formatDate } from './formatDate';

export type StopEvent = 'arrival' | 'departure';

export interface TimeDisplay {
  /** The predicted instant, else the scheduled one. */
  expectedAt: Instant;
  scheduledAt: Instant;
  /** `expectedAt` as HH:mm. */
  time: string;
  scheduledTime: string;
}

export function getTimeDisplay(
  stopTime: StopTime,
  event: StopEvent,
  { network }: DisplayContext,
): TimeDisplay {
  const { schedArr, schedDep, predArr, predDep } = stopTime;
  const [scheduledAt, predictedAt] =
    event === 'arrival' ? [schedArr, predArr] : [schedDep, predDep];
  if (scheduledAt === null) {
    throw new Error(`stopTime at ${stopTime.stationId} has no scheduled ${event}`);
  }
  const expectedAt = predictedAt ?? scheduledAt;
  const { timeZone } = network.region;
  return {
    expectedAt,
    scheduledAt,
    time: formatClockTime(expectedAt, timeZone),
    scheduledTime: formatClockTime(scheduledAt, timeZone),
  };
}

/** Names the day of `instant`, unless it is today. */
export function formatOtherDay(
  instant: Instant,
  { network, today }: DisplayContext,
): string | undefined {
  const date = getLocalDate(instant, network.region.timeZone);
  return date === today ? undefined : formatDate(date, today);
}

/** Counts between the displayed minutes, so that a duration agrees with the times beside it. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return Math.max(
    0,
    Math.floor(Date.parse(end) / MINUTE_MS) - Math.floor(Date.parse(start) / MINUTE_MS),
  );
}
