import { MINUTE_MS, type VehiclePosition } from '@departure-tracker/domain';

import { buildRunSummary } from '../runs/buildRunSummary';
import { getVehicleId } from '../runs/getVehicleId';
import type { LiveRun } from '../runs/resolveLiveRun';
import { getNextCall, getRunProgress } from '../runs/runProgress';
import { formatInstant } from '../time/formatInstant';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

export function findVehiclePosition(liveRun: LiveRun): VehiclePosition | undefined {
  const { run, snapshot, nowMs } = liveRun;
  const vehicle = snapshot.vehiclesByRunKey.get(run.key);
  if (!vehicle || nowMs - vehicle.updatedAtMs > MAX_POSITION_AGE_MS) {
    return undefined;
  }
  const nextCall = getNextCall(liveRun);
  return Object.assign(buildRunSummary(run, getRunProgress(nextCall)), {
    vehicleId: getVehicleId(liveRun) ?? run.trip.id,
    lat: vehicle.lat,
    lon: vehicle.lon,
    bearing: vehicle.bearing ?? null,
    hasPrediction: nextCall.arrivalDelaySeconds !== null && liveRun.estimatedDelaySeconds === null,
    updatedAt: formatInstant(vehicle.updatedAtMs),
  });
}
