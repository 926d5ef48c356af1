import type { Coordinates, VehiclePosition } from '@departure-tracker/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '../../app/AppContext';
import { Box } from '../../components/base/Box';
import { EmptyState } from '../../components/base/EmptyState';
import { IconButton } from '../../components/base/IconButton';
import { ScrollContent } from '../../components/base/ScrollContent';
import { useNetwork } from '../../network/NetworkContext';
import { createStationFeatures, createVehicleFeatures, getRunKey } from './mapFeatures';
import { useMapCentre } from './useMapCentre';
import { VehicleRow } from './VehicleRow';

interface MapPanelProps {
  vehicles: VehiclePosition[];
  position: Coordinates | undefined;
  focusedVehicle: VehiclePosition | undefined;
}

export function MapPanel({ vehicles, position, focusedVehicle }: MapPanelProps): ReactNode {
  const { VehicleMap } = useApp().device.components;
  const network = useNetwork();
  const stationFeatures = useMemo(() => createStationFeatures(network.stations), [network]);
  const { centre, resetCentre } = useMapCentre(position, focusedVehicle);
  const [selectedRunKey, setSelectedRunKey] = useState(focusedVehicle && getRunKey(focusedVehicle));
  const [isAvailable, setIsAvailable] = useState(true);
  const [retryCount, setRetryCount] = useState(0);
  const selectedVehicle = vehicles.find((vehicle) => getRunKey(vehicle) === selectedRunKey);

  return (
    <>
      <VehicleMap
        key={retryCount}
        centre={centre}
        userPosition={position}
        vehicles={createVehicleFeatures(vehicles, selectedRunKey, network)}
        stations={stationFeatures}
        onSelectVehicle={setSelectedRunKey}
        onAvailabilityChange={setIsAvailable}
      />
      {/* At the top, because Mapbox's terms require its logo and attribution to stay visible. */}
      <Box
        position="absolute"
        top={0}
        left={0}
        right={0}
        padding="m"
        gap="s"
        style={{ pointerEvents: 'box-none' }}
      >
        {selectedVehicle && (
          <Box
            testID="vehicle-card"
            backgroundColor="surface"
            borderRadius="l"
            borderWidth={1}
            borderColor="border"
            overflow="hidden"
          >
            <VehicleRow vehicle={selectedVehicle} />
          </Box>
        )}
        <IconButton
          icon="locate-fixed"
          label={`Centre on ${position ? 'my location' : network.hub.shortName}`}
          alignSelf="flex-end"
          backgroundColor="surface"
          borderWidth={1}
          borderColor="border"
          onPress={resetCentre}
        />
      </Box>
      {!isAvailable && (
        <Box backgroundColor="surfaceMuted" style={StyleSheet.absoluteFill}>
          <ScrollContent>
            <EmptyState
              icon="map"
              title="Map unavailable"
              message="You can still use the list of vehicles below."
              actions={[{ label: 'Try again', onPress: () => setRetryCount(retryCount + 1) }]}
            />
          </ScrollContent>
        </Box>
      )}
    </>
  );
}
