import type { LiveRun } from './resolveLiveRun';

/** Either feed can name the vehicle: Metrolinx's positions carry no id. */
export function getVehicleId({ run, snapshot, prediction }: LiveRun): string | null {
  return snapshot.vehiclesByRunKey.get(run.key)?.vehicleId ?? prediction?.vehicleId ?? null;
}
