import type { TripRun } from '@departure-tracker/domain';

import type { ScheduledRun } from '../timetable/Schedule';
import type { TransitState } from '../transit/TransitState';
import { buildRunSummary } from './buildRunSummary';
import { buildStopTime } from './buildStopTime';
import { getVehicleId } from './getVehicleId';
import { resolveLiveCall } from './resolveLiveCall';
import { resolveLiveRun } from './resolveLiveRun';
import { getNextCall, getRunProgress } from './runProgress';

export function buildTripRun(run: ScheduledRun, state: TransitState): TripRun {
  const liveRun = resolveLiveRun(run, state);
  return Object.assign(buildRunSummary(run, getRunProgress(getNextCall(liveRun))), {
    stops: run.trip.pattern.calls.map((_call, callIndex) =>
      buildStopTime(resolveLiveCall(liveRun, callIndex)),
    ),
    vehicleId: getVehicleId(liveRun),
  });
}
