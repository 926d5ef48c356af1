import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { ScrollContent } from '../../components/base/ScrollContent';
import { LiveScreen } from '../../components/live/LiveScreen';
import { NeedsConnection } from '../../components/live/QueryFallback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNetwork } from '../../network/NetworkContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { usePositionQuery } from '../../queries/usePositionQuery';
import { MAP_POLL_INTERVAL_MS, useVehiclesQuery } from '../../queries/useVehiclesQuery';
import { listNearbyVehicles } from './listNearbyVehicles';
import { getRunKey } from './mapFeatures';
import { MapPanel } from './MapPanel';
import { VehicleList } from './VehicleList';

export function MapScreen({ focusedVehicle }: ScreenPropsByName['Map']): ReactNode {
  const { hub } = useNetwork();
  const isOnline = useIsOnline();
  const position = usePositionQuery({ refetchInterval: MAP_POLL_INTERVAL_MS }).data;
  const query = useVehiclesQuery();
  const nearbyVehicles = listNearbyVehicles(
    query.data?.vehiclePositions ?? [],
    position ?? hub,
    focusedVehicle && getRunKey(focusedVehicle),
  );

  if (!isOnline) {
    return (
      <ScrollContent>
        <NeedsConnection />
      </ScrollContent>
    );
  }
  return (
    <LiveScreen query={query}>
      <Box flex={3}>
        <MapPanel
          vehicles={nearbyVehicles.map(({ item }) => item)}
          position={position}
          focusedVehicle={focusedVehicle}
        />
      </Box>
      <Box flex={2}>
        <VehicleList
          title={position ? 'Near you' : `Near ${hub.shortName}`}
          nearbyVehicles={nearbyVehicles}
          query={query}
        />
      </Box>
    </LiveScreen>
  );
}
