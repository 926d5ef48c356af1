import { CircleLayer, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import type { ReactElement } from 'react';

import busMarker from '../../../assets/images/marker-bus.png';
import headingMarker from '../../../assets/images/marker-heading.png';
import trainMarker from '../../../assets/images/marker-train.png';
import type { VehicleMapProps } from '../../platform/DeviceComponents';
import { useTheme } from '../../theme/useTheme';

// Prefixed, because Mapbox's styles already have an image named "bus".
const IMAGES = {
  'vehicle-train': trainMarker,
  'vehicle-bus': busMarker,
  'vehicle-heading': headingMarker,
};

export function VehicleLayers({
  vehicles,
  onSelectVehicle,
}: Pick<VehicleMapProps, 'vehicles' | 'onSelectVehicle'>): ReactElement {
  const { colors } = useTheme();

  function handlePress({ features }: { features: Feature[] }): void {
    const runKey: unknown = features[0]?.properties?.runKey;
    onSelectVehicle(typeof runKey === 'string' ? runKey : undefined);
  }

  return (
    <>
      <Images images={IMAGES} />
      <ShapeSource id="vehicles" shape={vehicles} onPress={handlePress}>
        <CircleLayer
          id="vehicle-selection"
          filter={['get', 'isSelected']}
          style={{
            circleRadius: 28,
            circleColor: colors.accent,
            circleOpacity: 0.25,
            circleStrokeColor: colors.accent,
            circleStrokeWidth: 2,
          }}
        />
        <CircleLayer
          id="vehicle-line-colours"
          style={{
            circleRadius: 16,
            circleColor: ['get', 'colour'],
            circleStrokeColor: colors.surface,
            circleStrokeWidth: 1.5,
          }}
        />
        <SymbolLayer
          id="vehicle-headings"
          filter={['has', 'bearing']}
          style={{
            iconImage: 'vehicle-heading',
            iconRotate: ['get', 'bearing'],
            iconRotationAlignment: 'map',
            iconAllowOverlap: true,
            iconIgnorePlacement: true,
          }}
        />
        <SymbolLayer
          id="vehicle-markers"
          style={{
            iconImage: ['concat', 'vehicle-', ['get', 'mode']],
            iconAllowOverlap: true,
            textField: ['get', 'label'],
            textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
            textSize: 13,
            textAnchor: 'top',
            // In ems; clears the heading arrow of a southbound vehicle.
            textOffset: [0, 2],
            textOptional: true,
            textColor: colors.text,
            textHaloColor: colors.surface,
            textHaloWidth: 2,
          }}
        />
      </ShapeSource>
    </>
  );
}
