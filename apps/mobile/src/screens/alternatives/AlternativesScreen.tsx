import type { ReactElement, ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Text } from '../../components/base/Text';
import { LiveScreen } from '../../components/live/LiveScreen';
import { QueryFallback } from '../../components/live/QueryFallback';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import { JourneyRow } from '../../components/transit/JourneyRow';
import { UnpublishedTimetable } from '../../components/transit/UnpublishedTimetable';
import { useToday } from '../../hooks/useToday';
import { useNetwork } from '../../network/NetworkContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { formatRoute } from '../../presentation/journeyText';
import { useAlternativesQuery } from '../../queries/useAlternativesQuery';

export function AlternativesScreen({ search }: ScreenPropsByName['Alternatives']): ReactNode {
  const network = useNetwork();
  const today = useToday();
  const { originId, destId, date = today } = search;
  // After midnight the search can be for yesterday, which the server refuses. It then starts now.
  const query = useAlternativesQuery(date < today ? { originId, destId } : search);

  function renderEmptyState(): ReactElement {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (!query.data.isTimetablePublished) {
      return <UnpublishedTimetable />;
    }
    return (
      <EmptyState
        icon="clock"
        title="Nothing gets there within 3 hours"
        message="Go back to Trip Finder to see later trips."
      />
    );
  }

  return (
    <LiveScreen query={query}>
      <CardList
        items={query.data?.journeys ?? []}
        getKey={(journey) => journey.id}
        renderRow={(journey) => <JourneyRow journey={journey} />}
        isRefreshable
        emptyState={renderEmptyState()}
        header={
          <Box padding="xs" gap="xxs">
            <Text variant="title" role="heading">
              {formatRoute(originId, destId, network)}
            </Text>
            <Text variant="detail">Trains and buses, earliest arrival first</Text>
          </Box>
        }
        footer={<UpdateCaption query={query} />}
      />
    </LiveScreen>
  );
}
