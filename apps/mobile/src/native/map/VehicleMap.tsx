import { MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { VehicleMapProps } from '../../platform/DeviceComponents';
import { themes } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { MapCamera } from './MapCamera';
import { StationLayers } from './StationLayers';
import { useMapLoadHandlers } from './useMapLoadHandlers';
import { UserPositionLayer } from './UserPositionLayer';
import { VehicleLayers } from './VehicleLayers';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';

async function configureMapbox(accessToken: string | undefined): Promise<void> {
  if (accessToken === undefined) {
    throw new Error('accessToken is required to show a map');
  }
  // On Android, both `setTelemetryEnabled` and `MapView` crash until the token is set.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

export function VehicleMap({
  accessToken,
  centre,
  userPosition,
  vehicles,
  stations,
  onSelectVehicle,
  onAvailabilityChange,
}: VehicleMapProps & { accessToken: string | undefined }): ReactElement | null {
  // Compares a colour, because a greyed theme is a copy of the light or dark one.
  const isDark = useTheme().colors.background === themes.dark.colors.background;
  const loadHandlers = useMapLoadHandlers(onAvailabilityChange);
  const [isConfigured, setIsConfigured] = useState(false);
  const reportUnavailable = useEffectEvent(() => onAvailabilityChange(false));

  useEffect(() => {
    configureMapbox(accessToken).then(
      () => setIsConfigured(true),
      () => reportUnavailable(),
    );
  }, [accessToken]);

  if (!isConfigured) {
    return null;
  }
  return (
    <MapView
      {...loadHandlers}
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
      // Android cannot clip or fade a surface view during a screen transition.
      surfaceView={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      onPress={() => onSelectVehicle(undefined)}
    >
      <MapCamera centre={centre} />
      <StationLayers stations={stations} />
      <VehicleLayers vehicles={vehicles} onSelectVehicle={onSelectVehicle} />
      {userPosition && <UserPositionLayer position={userPosition} />}
    </MapView>
  );
}
