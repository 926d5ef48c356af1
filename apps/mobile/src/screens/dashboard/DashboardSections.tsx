import type { ReactNode } from 'react';

import { Row } from '../../components/base/Row';
import { ScrollContent } from '../../components/base/ScrollContent';
import { ConnectionBanner } from '../../components/live/ConnectionBanner';
import { FreshnessProvider } from '../../components/live/FreshnessProvider';
import type { LiveQuery } from '../../components/live/LiveQuery';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import { useNavigator } from '../../navigation/ScreenContext';
import { useNetwork } from '../../network/NetworkContext';
import { useHomeStation } from '../../network/useHomeStation';
import { mergeLiveResponses } from '../../queries/mergeLiveResponses';
import { HUB_WINDOW_MIN, useBoardQuery } from '../../queries/useBoardQuery';
import { useNextRunsQuery } from '../../queries/useNextRunsQuery';
import { DeparturesSection } from './DeparturesSection';
import { FavouritesSection } from './FavouritesSection';
import { HomeStationPrompt } from './HomeStationPrompt';
import { WeatherSummary } from './WeatherSummary';

const HOME_ROW_COUNT = 5;
const HUB_ROW_COUNT = 3;

/** Sections fail and age separately, and the Dashboard is as current as the worst of them. */
function mergeQueries(queries: LiveQuery[]): LiveQuery {
  const responses = queries.flatMap(({ data }) => data ?? []);
  return {
    data: responses.length > 0 ? responses.reduce(mergeLiveResponses) : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    isStale: queries.some(({ isStale }) => isStale),
  };
}

export function DashboardSections(): ReactNode {
  const navigator = useNavigator();
  const { hub } = useNetwork();
  const home = useHomeStation();
  const nextRunsQuery = useNextRunsQuery();
  const homeQuery = useBoardQuery(home?.id, 'departures', { limit: HOME_ROW_COUNT });
  const hubQuery = useBoardQuery(hub.id, 'departures', { windowMin: HUB_WINDOW_MIN });
  const mergedQuery = mergeQueries([nextRunsQuery, homeQuery, hubQuery]);

  return (
    <>
      <ConnectionBanner query={mergedQuery} />
      <ScrollContent isRefreshable>
        <Row justifyContent="space-between" flexWrap="wrap" gap="xs" minHeight={24}>
          <WeatherSummary />
          <UpdateCaption query={mergedQuery} />
        </Row>
        <FreshnessProvider query={nextRunsQuery}>
          <FavouritesSection response={nextRunsQuery.data} />
        </FreshnessProvider>
        {home ? (
          <DeparturesSection
            title={`From ${home.name}`}
            action={{
              label: 'Arrivals',
              onPress: () =>
                navigator.pushScreen('StationBoard', {
                  stationId: home.id,
                  initialKind: 'arrivals',
                }),
            }}
            query={homeQuery}
            rowCount={HOME_ROW_COUNT}
          />
        ) : (
          <HomeStationPrompt />
        )}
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
