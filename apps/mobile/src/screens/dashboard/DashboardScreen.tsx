import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Row } from '../../components/base/Row';
import { ScrollContent } from '../../components/base/ScrollContent';
import { ConnectionBanner } from '../../components/live/ConnectionBanner';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import { useNavigator } from '../../navigation/ScreenContext';
import { useTopBarButton } from '../../navigation/useTopBarButton';
import { useNetwork } from '../../network/NetworkContext';
import { HUB_WINDOW_MIN, useBoardQuery } from '../../queries/useBoardQuery';
import { DeparturesSection } from './DeparturesSection';
import { FavouritesSection } from './FavouritesSection';
import { HomeStationSection } from './HomeStationSection';
import { WeatherSummary } from './WeatherSummary';

const HUB_ROW_COUNT = 3;

export function DashboardScreen(): ReactNode {
  const navigator = useNavigator();
  const queryClient = useQueryClient();
  const { hub } = useNetwork();
  const hubQuery = useBoardQuery(hub.id, 'departures', { windowMin: HUB_WINDOW_MIN });

  useTopBarButton({
    icon: 'settings',
    accessibilityLabel: 'Settings',
    onPress: () => navigator.pushScreen('Settings', {}),
  });

  return (
    <>
      <ConnectionBanner query={hubQuery} />
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <Row justifyContent="space-between" flexWrap="wrap" gap="xs" minHeight={24}>
          <WeatherSummary />
          <UpdateCaption query={hubQuery} />
        </Row>
        <FavouritesSection />
        <HomeStationSection />
        <DeparturesSection
          title={`${hub.shortName} departures`}
          action={{ label: 'Full board', onPress: () => navigator.pushScreen('HubBoard', {}) }}
          query={hubQuery}
          rowCount={HUB_ROW_COUNT}
        />
      </ScrollContent>
    </>
  );
}
