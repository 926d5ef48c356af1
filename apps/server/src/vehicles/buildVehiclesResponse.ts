import type { VehiclePosition, VehiclesResponse } from '@departure-tracker/domain';

import { memoizeByObject } from '../cache/memoizeByObject';
import type { RealtimeSnapshot } from '../realtime/RealtimeSnapshot';
import { findRunByKey } from '../realtime/runMatching';
import { buildLiveResponse } from '../runs/buildLiveResponse';
import { resolveLiveRun } from '../runs/resolveLiveRun';
import type { Schedule } from '../timetable/Schedule';
import type { TransitState } from '../transit/TransitState';
import { findVehiclePosition } from './findVehiclePosition';

/** The runs that have a position, by start time. */
const listLocatedRuns = memoizeByObject((schedule: Schedule) =>
  memoizeByObject((snapshot: RealtimeSnapshot) =>
    Array.from(snapshot.vehiclesByRunKey.keys(), (runKey) => findRunByKey(schedule, runKey))
      .filter((run) => run !== undefined)
      .sort((first, second) => first.startMs - second.startMs),
  ),
);

function hasEnded({ status }: VehiclePosition): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function buildVehiclesResponse(state: TransitState): VehiclesResponse {
  // A feed can list a vehicle on its next run too. It is shown on the first that has not ended.
  const positionsByVehicleId = new Map<string, VehiclePosition>();
  for (const run of listLocatedRuns(state.schedule)(state.snapshot)) {
    const position = findVehiclePosition(resolveLiveRun(run, state));
    const earlierPosition = position && positionsByVehicleId.get(position.vehicleId);
    if (position && (!earlierPosition || hasEnded(earlierPosition))) {
      positionsByVehicleId.set(position.vehicleId, position);
    }
  }
  const vehiclePositions = [...positionsByVehicleId.values()];
  return buildLiveResponse(state, { vehiclePositions }, ['vehiclePositions', 'tripUpdates']);
}
