import type { Coordinates } from '@departure-tracker/domain';
import { getDistance } from 'geolib';
import { useState } from 'react';

import { useNetwork } from '../../network/NetworkContext';

/** Moving the camera undoes the rider's panning, so it ignores smaller changes of position. */
const RECENTRE_DISTANCE_METRES = 5000;

/** The centre is the focused vehicle, else the rider, else the hub. */
export function useMapCentre(
  position: Coordinates | undefined,
  focusedVehicle: Coordinates | undefined,
): { centre: Coordinates; resetCentre: () => void } {
  const { hub } = useNetwork();
  const [centre, setCentre] = useState(focusedVehicle);

  if (
    position &&
    !focusedVehicle &&
    (!centre || getDistance(centre, position) > RECENTRE_DISTANCE_METRES)
  ) {
    setCentre(position);
  }

  return {
    centre: centre ?? hub,
    // A copy, because the camera moves only for a new object.
    resetCentre: () => setCentre({ ...(position ?? hub) }),
  };
}
