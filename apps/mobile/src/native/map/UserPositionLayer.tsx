import type { Coordinates } from '@departure-tracker/domain';
import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme/useTheme';

/** Not Mapbox's location puck, which would start a second location client. */
export function UserPositionLayer({ position }: { position: Coordinates }): ReactElement {
  const { colors } = useTheme();

  return (
    <ShapeSource
      id="user-position"
      shape={{ type: 'Point', coordinates: [position.lon, position.lat] }}
    >
      <CircleLayer
        id="user-position-dot"
        style={{
          circleRadius: 7,
          circleColor: colors.accent,
          circleStrokeColor: colors.surface,
          circleStrokeWidth: 3,
        }}
      />
    </ShapeSource>
  );
}
