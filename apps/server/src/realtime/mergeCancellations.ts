import {
  addDays,
  type CalendarDate,
  formatClockTime,
  getLocalDate,
} from '@departure-tracker/domain';

import type { CancellationUpdate, FeedBatch } from '../feeds/FeedUpdate';
import { getRunEndMs } from '../timetable/getRunEndMs';
import { findRunByKey, findRunByTripNumber } from '../timetable/runMatching';
import type { Schedule, ScheduledRun } from '../timetable/Schedule';
import type { TransitState } from '../transit/TransitState';
import { isRunRetained } from './isRunRetained';
import type { RunCancellation } from './RealtimeSnapshot';
import type { SnapshotChange } from './SnapshotChange';

/** The local time at which the undated list starts to describe the next service date. */
const LIST_ROLLOVER_TIME = '03:00';

/**
 * An entry that leaves the list is reversed, unless its run has finished or the list has moved on
 * to the next service date.
 */
export function mergeCancellations(
  { schedule, snapshot, nowMs }: TransitState,
  { entities, timestampMs }: FeedBatch<CancellationUpdate>,
): SnapshotChange {
  const listDate = getListDate(timestampMs, schedule.timeZone);
  const cancellationsByRunKey = new Map<string, RunCancellation>();

  for (const { tripNumber, isCancelled, skippedStopIds } of entities) {
    const run =
      findRunUnderWay(schedule, tripNumber, timestampMs) ??
      schedule.findServiceDay(listDate)?.listRunsByTripNumber(tripNumber)[0];
    if (run) {
      cancellationsByRunKey.set(run.key, { isCancelled, skippedStopIds });
    }
  }
  const unmatchedCount = entities.length - cancellationsByRunKey.size;

  for (const [runKey, previous] of snapshot.cancellationsByRunKey) {
    const run = findRunByKey(schedule, runKey);
    const isFinal = run && (getRunEndMs(run) < timestampMs || run.serviceDate < listDate);
    if (isFinal && !cancellationsByRunKey.has(runKey) && isRunRetained(getRunEndMs(run), nowMs)) {
      cancellationsByRunKey.set(runKey, previous);
    }
  }
  return { cancellationsByRunKey, unmatchedCount };
}

function getListDate(timestampMs: number, timeZone: string): CalendarDate {
  const localDate = getLocalDate(timestampMs, timeZone);
  const isBeforeRollover = formatClockTime(timestampMs, timeZone) < LIST_ROLLOVER_TIME;
  return isBeforeRollover ? addDays(localDate, -1) : localDate;
}

function findRunUnderWay(
  schedule: Schedule,
  tripNumber: string,
  timeMs: number,
): ScheduledRun | undefined {
  const run = findRunByTripNumber(schedule, tripNumber, timeMs);
  return run && run.startMs <= timeMs && timeMs <= getRunEndMs(run) ? run : undefined;
}
