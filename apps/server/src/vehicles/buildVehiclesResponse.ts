import { SECOND_MS, type VehiclePosition, type VehiclesResponse } from '@departure-tracker/domain';

import { memoizeByObject } from '../collections/memoizeByObject';
import { resolveLiveRun } from '../runs/resolveLiveRun';
import { findRunByKey } from '../timetable/runMatching';
import { ScheduleCache } from '../timetable/ScheduleCache';
import { buildLiveResponse } from '../transit/buildLiveResponse';
import type { TransitState } from '../transit/TransitState';
import { findVehiclePosition } from './findVehiclePosition';

/** Every rider gets the same list, so it is built once per snapshot and second. */
const getCacheOfSnapshot = memoizeByObject(() => new ScheduleCache<VehiclePosition[]>(1));

function hasEnded({ status }: VehiclePosition): boolean {
  return status === 'completed' || status === 'cancelled';
}

function listVehiclePositions(state: TransitState): VehiclePosition[] {
  const positionsByStartTime = [...state.snapshot.vehiclesByRunKey.keys()]
    .flatMap((runKey) => findRunByKey(state.schedule, runKey) ?? [])
    .sort((first, second) => first.startMs - second.startMs)
    .flatMap((run) => findVehiclePosition(resolveLiveRun(run, state)) ?? []);

  // A feed can list a vehicle on its next run too. It is shown on the first that has not ended.
  const positionsByVehicleId = new Map<string, VehiclePosition>();
  for (const position of positionsByStartTime) {
    const earlierPosition = positionsByVehicleId.get(position.vehicleId);
    if (!earlierPosition || hasEnded(earlierPosition)) {
      positionsByVehicleId.set(position.vehicleId, position);
    }
  }
  return [...positionsByVehicleId.values()];
}

export function buildVehiclesResponse(state: TransitState): VehiclesResponse {
  const vehiclePositions = getCacheOfSnapshot(state.snapshot).getOrCompute(
    state.schedule,
    [Math.floor(state.nowMs / SECOND_MS)],
    () => listVehiclePositions(state),
  );
  return buildLiveResponse(state, { vehiclePositions }, ['vehiclePositions', 'tripUpdates']);
}
