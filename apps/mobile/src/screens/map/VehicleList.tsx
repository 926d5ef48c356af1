import type { VehiclePosition, VehiclesResponse } from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { QueryFallback } from '../../components/live/QueryFallback';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import type { Nearby } from '../../network/nearbyItems';
import { formatDistance } from '../../presentation/units';
import { useAppSelector } from '../../store/useAppSelector';
import { VEHICLE_RADIUS_METRES } from './listNearbyVehicles';
import { getRunKey } from './mapFeatures';
import { VehicleRow } from './VehicleRow';

interface VehicleListProps {
  title: string;
  nearbyVehicles: Nearby<VehiclePosition>[];
  query: UseQueryResult<VehiclesResponse>;
}

export function VehicleList({ title, nearbyVehicles, query }: VehicleListProps): ReactNode {
  const units = useAppSelector((state) => state.prefs.units);
  return (
    <CardList
      items={nearbyVehicles}
      getKey={({ item }) => getRunKey(item)}
      renderRow={({ item, distanceMetres }) => (
        <VehicleRow vehicle={item} distance={formatDistance(distanceMetres, units)} />
      )}
      isRefreshable
      header={
        <Row justifyContent="space-between" flexWrap="wrap">
          <Text variant="heading" role="heading" paddingHorizontal="xs" flexShrink={1}>
            {title}
          </Text>
          <UpdateCaption query={query} />
        </Row>
      }
      emptyState={
        query.data ? (
          <EmptyState
            icon="bus-front"
            title="No vehicles nearby"
            message={`Trains and buses appear here when they come within ${formatDistance(VEHICLE_RADIUS_METRES, units)}.`}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}
