import {
  addDays,
  type CalendarDate,
  DAY_MS,
  getLocalDate,
  MINUTE_MS,
  parseServiceTime,
  SECOND_MS,
} from '@departure-tracker/domain';

import type { TimeRange } from '../time/TimeRange';
import { parseLocalDateTime } from '../time/zonedTime';
import type { Schedule } from '../timetable/Schedule';
import { ScheduleCache } from '../timetable/ScheduleCache';
import type { TransitState } from './TransitState';

// Calendar days in the agency's time zone. A conversion costs more than a query, so each is cached.

const todayCache = new ScheduleCache<CalendarDate>(1);
const dayRangeCache = new ScheduleCache<TimeRange>(100);

export function getToday({ schedule, nowMs }: TransitState): CalendarDate {
  return todayCache.getOrCompute(schedule, [Math.floor(nowMs / MINUTE_MS)], () =>
    getLocalDate(nowMs, schedule.timeZone),
  );
}

/** Returns the first and last millisecond of `date`. */
export function getDayRange(schedule: Schedule, date: CalendarDate): TimeRange {
  return dayRangeCache.getOrCompute(schedule, [date], () => ({
    fromMs: parseLocalDateTime(date, schedule.timeZone),
    toMs: parseLocalDateTime(addDays(date, 1), schedule.timeZone) - 1,
  }));
}

/** Converts HH:mm on `date` to epoch milliseconds. */
export function getLocalTimeMs(schedule: Schedule, date: CalendarDate, clockTime: string): number {
  const { fromMs, toMs } = getDayRange(schedule, date);
  const hasClockChange = toMs + 1 - fromMs !== DAY_MS;
  return hasClockChange
    ? parseLocalDateTime(`${date}T${clockTime}`, schedule.timeZone)
    : fromMs + parseServiceTime(clockTime) * SECOND_MS;
}
