import type { VehicleUpdate } from '../feeds/FeedUpdate';
import { findRunByDescriptor } from '../timetable/runMatching';
import type { TransitState } from '../transit/TransitState';
import type { SnapshotChange } from './SnapshotChange';

export function mergeVehicles(
  { schedule, nowMs }: TransitState,
  vehicles: readonly VehicleUpdate[],
): SnapshotChange {
  const vehiclesByRunKey = new Map<string, VehicleUpdate & { serviceDate: string }>();
  for (const vehicle of vehicles) {
    const run = findRunByDescriptor(schedule, vehicle, nowMs);
    if (run) {
      // A position dated in the future would never become too old to show.
      const updatedAtMs = Math.min(vehicle.updatedAtMs, nowMs);
      vehiclesByRunKey.set(run.key, { ...vehicle, serviceDate: run.serviceDate, updatedAtMs });
    }
  }
  return { vehiclesByRunKey, unmatchedCount: vehicles.length - vehiclesByRunKey.size };
}
