import type { Station } from '@departure-tracker/domain';
import { type ReactNode, useMemo } from 'react';

import { EmptyState } from '../../components/base/EmptyState';
import { LoadingRows } from '../../components/base/LoadingRows';
import { ScrollContent } from '../../components/base/ScrollContent';
import { Section } from '../../components/base/Section';
import { usePermission } from '../../hooks/usePermission';
import { listNearest } from '../../network/nearbyItems';
import { useNetwork } from '../../network/NetworkContext';
import { usePositionQuery } from '../../queries/usePositionQuery';
import { StationRow } from './StationRow';

const STATION_COUNT = 5;

export function NearestStations({ onSelect }: { onSelect: (station: Station) => void }): ReactNode {
  const { stations } = useNetwork();
  const permission = usePermission('location');
  const { data: position, isError, refetch } = usePositionQuery();
  const nearestStations = useMemo(
    () => position && listNearest(stations, position, STATION_COUNT),
    [stations, position],
  );

  if (permission.isMissing) {
    return (
      <ScrollContent>
        <EmptyState
          icon="map-pin-off"
          title="Location is off"
          message="Search above, or turn on location to see your nearest stops."
          actions={[permission.enableAction]}
        />
      </ScrollContent>
    );
  }
  const fallback = isError ? (
    <EmptyState
      icon="map-pin-off"
      title="Couldn’t find where you are"
      message="Check that location services are on, or search above."
      actions={[{ label: 'Try again', onPress: () => void refetch() }]}
    />
  ) : (
    <LoadingRows />
  );
  return (
    <ScrollContent isRefreshable>
      <Section title="Nearest stops">
        {nearestStations?.map(({ item, distanceMetres }) => (
          <StationRow
            key={item.id}
            station={item}
            distanceMetres={distanceMetres}
            onSelect={onSelect}
          />
        )) ?? fallback}
      </Section>
    </ScrollContent>
  );
}
