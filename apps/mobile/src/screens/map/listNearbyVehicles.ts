import type { Coordinates, VehiclePosition } from '@departure-tracker/domain';

import { type Nearby, sortByDistance } from '../../network/nearbyItems';
import { getRunKey } from './mapFeatures';

export const VEHICLE_RADIUS_METRES = 15_000;

/** Lists the vehicles within the radius, nearest first, and the focused one at any distance. */
export function listNearbyVehicles(
  vehicles: VehiclePosition[],
  origin: Coordinates,
  focusedRunKey: string | undefined,
): Nearby<VehiclePosition>[] {
  return sortByDistance(vehicles, origin).filter(
    ({ item, distanceMetres }) =>
      distanceMetres <= VEHICLE_RADIUS_METRES || getRunKey(item) === focusedRunKey,
  );
}
