import type { TripRun } from '@departure-tracker/domain';

import type { ScheduledRun } from '../timetable/Schedule';
import type { TransitState } from '../transit/TransitState';
import { buildRunSummary } from './buildRunSummary';
import { buildStopTime } from './buildStopTime';
import { getProgress } from './getProgress';
import { getRunState } from './getRunState';
import { getVehicleId } from './getVehicleId';
import { listLiveCalls } from './resolveLiveCall';
import { resolveLiveRun } from './resolveLiveRun';

export function buildTripRun(run: ScheduledRun, state: TransitState): TripRun {
  const liveRun = resolveLiveRun(run, state);
  const liveCalls = listLiveCalls(liveRun);
  return Object.assign(buildRunSummary(run, getProgress(getRunState(liveCalls))), {
    stops: liveCalls.map(buildStopTime),
    vehicleId: getVehicleId(liveRun),
  });
}
