import { HOUR_MS } from '@departure-tracker/domain';

import type { TripDescriptor } from '../feeds/FeedUpdate';
import { getRunEndMs } from './getRunEndMs';
import type { Schedule, ScheduledRun, ServiceDay } from './Schedule';

// Feeds speak of upcoming runs more than of finished ones. Together these span one day.
const LOOK_BEHIND_MS = 6 * HOUR_MS;
const LOOK_AHEAD_MS = 18 * HOUR_MS;

export function findRunByDescriptor(
  schedule: Schedule,
  { tripId, serviceDate }: TripDescriptor,
  referenceMs: number,
): ScheduledRun | undefined {
  if (serviceDate) {
    return schedule.findServiceDay(serviceDate)?.findRun(tripId);
  }
  return findNearestRun(schedule, referenceMs, (serviceDay) => serviceDay.findRun(tripId) ?? []);
}

/** Trip numbers repeat daily, so this returns the run nearest to `referenceMs`. */
export function findRunByTripNumber(
  schedule: Schedule,
  tripNumber: string,
  referenceMs: number,
): ScheduledRun | undefined {
  return findNearestRun(schedule, referenceMs, (serviceDay) =>
    serviceDay.listRunsByTripNumber(tripNumber),
  );
}

export function findRunByKey(schedule: Schedule, runKey: string): ScheduledRun | undefined {
  const separatorIndex = runKey.indexOf('/');
  const serviceDay = schedule.findServiceDay(runKey.slice(0, separatorIndex));
  return serviceDay?.findRun(runKey.slice(separatorIndex + 1));
}

function findNearestRun(
  schedule: Schedule,
  referenceMs: number,
  selectRuns: (serviceDay: ServiceDay) => ScheduledRun | readonly ScheduledRun[],
): ScheduledRun | undefined {
  const fromMs = referenceMs - LOOK_BEHIND_MS;
  const toMs = referenceMs + LOOK_AHEAD_MS;
  const getDistanceMs = (run: ScheduledRun): number =>
    Math.max(run.startMs - referenceMs, referenceMs - getRunEndMs(run));
  return schedule
    .listServiceDays(fromMs, toMs)
    .flatMap(selectRuns)
    .filter((run) => getRunEndMs(run) >= fromMs && run.startMs <= toMs)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}
