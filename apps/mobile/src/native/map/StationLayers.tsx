import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import type { VehicleMapProps } from '../../platform/DeviceComponents';
import { useTheme } from '../../theme/useTheme';

/** Bus stops outnumber rail stations ten to one, so they appear only at street scale. */
const IS_SHOWN = ['any', ['get', 'isRail'], ['>=', ['zoom'], 12]] as const;

export function StationLayers({ stations }: Pick<VehicleMapProps, 'stations'>): ReactElement {
  const { colors } = useTheme();

  return (
    <ShapeSource id="stations" shape={stations}>
      <CircleLayer
        id="station-dots"
        filter={IS_SHOWN}
        style={{
          circleRadius: ['case', ['get', 'isRail'], 4, 3],
          circleColor: colors.surface,
          circleStrokeColor: colors.textMuted,
          circleStrokeWidth: 2,
        }}
      />
      <SymbolLayer
        id="station-names"
        filter={IS_SHOWN}
        style={{
          textField: ['get', 'name'],
          textSize: 12,
          textAnchor: 'top',
          textOffset: [0, 0.7],
          textColor: colors.textMuted,
          textHaloColor: colors.surface,
          textHaloWidth: 1.5,
        }}
      />
    </ShapeSource>
  );
}
