import type { RunSummary } from '@departure-tracker/domain';

import type { ScheduledRun } from '../timetable/Schedule';
import type { Progress } from './getProgress';

/** Extend the result with `Object.assign`: a spread is several times slower on Node 20. */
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
