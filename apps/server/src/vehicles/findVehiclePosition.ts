import { MINUTE_MS, type VehiclePosition } from '@departure-tracker/domain';

import { buildRunSummary } from '../runs/buildRunSummary';
import { getProgress } from '../runs/getProgress';
import { getRunState } from '../runs/getRunState';
import { getVehicleId } from '../runs/getVehicleId';
import { listLiveCalls } from '../runs/resolveLiveCall';
import type { LiveRun } from '../runs/resolveLiveRun';
import { formatInstant } from '../time/formatInstant';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

export function findVehiclePosition(liveRun: LiveRun): VehiclePosition | undefined {
  const { run, snapshot, nowMs } = liveRun;
  const vehicle = snapshot.vehiclesByRunKey.get(run.key);
  if (!vehicle || nowMs - vehicle.updatedAtMs > MAX_POSITION_AGE_MS) {
    return undefined;
  }
  const runState = getRunState(listLiveCalls(liveRun));
  return Object.assign(buildRunSummary(run, getProgress(runState)), {
    vehicleId: getVehicleId(liveRun) ?? run.trip.id,
    lat: vehicle.lat,
    lon: vehicle.lon,
    bearing: vehicle.bearing ?? null,
    hasPrediction: runState.delaySeconds !== null && liveRun.estimatedDelaySeconds === null,
    updatedAt: formatInstant(vehicle.updatedAtMs),
  });
}
