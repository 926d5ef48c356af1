import type { VehicleMapProps } from '@departure-tracker/mobile/src/platform/DeviceComponents';
import { getBadgeColours } from '@departure-tracker/mobile/src/theme/contrast';
import { useTheme } from '@departure-tracker/mobile/src/theme/useTheme';
import type { ReactNode } from 'react';

const PIXELS_PER_DEGREE = 1500;

/** Plots the map's GeoJSON without tiles. */
export function PlottedMap({
  centre,
  userPosition,
  vehicles,
  stations,
  onSelectVehicle,
}: VehicleMapProps): ReactNode {
  const { colors } = useTheme();

  function getTransform([lon = 0, lat = 0]: number[]): string {
    const x = (lon - centre.lon) * Math.cos((centre.lat * Math.PI) / 180) * PIXELS_PER_DEGREE;
    return `translate(${x} ${(centre.lat - lat) * PIXELS_PER_DEGREE})`;
  }

  return (
    <svg
      viewBox="-200 -200 400 400"
      fontFamily="sans-serif"
      fontSize={10}
      textAnchor="middle"
      style={{ flex: 1, background: colors.surfaceMuted }}
    >
      {stations.features.map(({ geometry, properties }, index) => (
        <g key={index} transform={getTransform(geometry.coordinates)} fill={colors.textMuted}>
          <circle r={properties.isRail ? 4 : 1.5} />
          {properties.isRail && <text y={16}>{properties.name}</text>}
        </g>
      ))}
      {userPosition && (
        <circle
          r={7}
          fill={colors.accent}
          stroke="white"
          strokeWidth={3}
          transform={getTransform([userPosition.lon, userPosition.lat])}
        />
      )}
      {vehicles.features.map(
        ({ geometry, properties: { runKey, label, colour, bearing, isSelected } }) => (
          <g
            key={runKey}
            transform={getTransform(geometry.coordinates)}
            cursor="pointer"
            onClick={() => onSelectVehicle(isSelected ? undefined : runKey)}
          >
            {bearing !== undefined && (
              <path d="M0 -22 L7 -12 H-7 Z" fill={colour} transform={`rotate(${bearing})`} />
            )}
            <circle
              r={13}
              fill={colour}
              stroke={isSelected ? colors.accent : 'white'}
              strokeWidth={isSelected ? 4 : 2}
            />
            <text y={3.5} fontWeight="bold" fill={getBadgeColours(colour).foreground}>
              {label}
            </text>
          </g>
        ),
      )}
    </svg>
  );
}
