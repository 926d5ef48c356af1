import type { RunSummary } from '@departure-tracker/domain';

import type { ScheduledRun } from '../timetable/Schedule';
import type { Progress } from './getProgress';

/** Callers extend the result with `Object.assign`, which V8 runs several times faster than a spread. */
export function buildRunSummary(
  { trip, serviceDate }: ScheduledRun,
  progress: Progress,
): RunSummary {
  return {
    tripId: trip.id,
    serviceDate,
    tripNumber: trip.tripNumber,
    lineId: trip.line.id,
    branch: trip.branch,
    headsign: trip.headsign,
    status: progress.status,
    delayMin: progress.delayMin,
  };
}
