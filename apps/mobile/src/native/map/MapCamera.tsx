import type { Coordinates } from '@departure-tracker/domain';
import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useRef } from 'react';

/** Shows about 20 km across a phone at mid latitudes. */
const ZOOM_LEVEL = 10;
const ANIMATION_DURATION_MS = 500;

function createCameraStop({ lat, lon }: Coordinates): CameraStop {
  return { centerCoordinate: [lon, lat], zoomLevel: ZOOM_LEVEL };
}

export function MapCamera({ centre }: { centre: Coordinates }): ReactElement {
  const camera = useRef<Camera>(null);

  // A command, not a prop: after a pan, equal coordinates must move the camera back.
  useEffect(() => {
    camera.current?.setCamera({
      ...createCameraStop(centre),
      animationDuration: ANIMATION_DURATION_MS,
    });
  }, [centre]);

  return <Camera ref={camera} defaultSettings={createCameraStop(centre)} />;
}
