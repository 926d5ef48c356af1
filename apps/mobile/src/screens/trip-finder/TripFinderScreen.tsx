import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { SectionHeader } from '../../components/base/SectionHeader';
import { LiveScreen } from '../../components/live/LiveScreen';
import { NeedsConnection, QueryFallback } from '../../components/live/QueryFallback';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import { JourneyRow } from '../../components/transit/JourneyRow';
import { UnpublishedTimetable } from '../../components/transit/UnpublishedTimetable';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { useNavigator } from '../../navigation/ScreenContext';
import { useNetwork } from '../../network/NetworkContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { useJourneysQuery } from '../../queries/useJourneysQuery';
import { createAlternativesQuery } from './createAlternativesQuery';
import { NoJourneys } from './NoJourneys';
import { StationFields } from './StationFields';
import { TimeFields } from './TimeFields';
import { useSearchForm } from './useSearchForm';

export function TripFinderScreen({ initialSearch }: ScreenPropsByName['TripFinder']): ReactNode {
  const navigator = useNavigator();
  const isOnline = useIsOnline();
  const today = useToday();
  const { lastServiceDate } = useNetwork();
  const { fields, updateFields, search } = useSearchForm(initialSearch);
  const query = useJourneysQuery(search);

  const journeys = query.data?.journeys ?? [];
  // "Arrive by" leads with the last trip that is in time.
  const isReversed = search?.arriveBy;

  const earlierButton = query.hasPreviousPage && (
    <Button
      variant="secondary"
      label="Earlier trips"
      disabled={!isOnline || query.isFetchingPreviousPage}
      onPress={() => void query.fetchPreviousPage()}
    />
  );
  const laterButton = query.hasNextPage && (
    <Button
      variant="secondary"
      label="Later trips"
      disabled={!isOnline || query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );

  function renderEmptyState(): ReactElement {
    if (!isOnline) {
      return <NeedsConnection />;
    }
    if (!search) {
      return (
        <EmptyState
          icon="search"
          title="Where are you going?"
          message="Choose two stations to see the trips between them."
        />
      );
    }
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    const { isTimetablePublished, earlierCursor } = query.data;
    // The stations are served, and the next trip between them is on an unpublished day.
    const isAfterLastTrip = earlierCursor !== null && (search.date ?? today) === lastServiceDate;
    return isTimetablePublished && !isAfterLastTrip ? (
      <NoJourneys search={search} />
    ) : (
      <UnpublishedTimetable />
    );
  }

  return (
    <LiveScreen query={query}>
      <CardList
        items={isReversed ? [...journeys].reverse() : journeys}
        getKey={(journey) => journey.id}
        renderRow={(journey) => <JourneyRow journey={journey} />}
        isRefreshable
        emptyState={renderEmptyState()}
        header={
          <>
            <StationFields fields={fields} onChange={updateFields} isDisabled={!isOnline} />
            <TimeFields fields={fields} onChange={updateFields} isDisabled={!isOnline} />
            {search && (
              <SectionHeader
                title="Trips"
                action={{
                  label: 'Alternatives',
                  onPress: () =>
                    navigator.pushScreen('Alternatives', {
                      search: createAlternativesQuery(search),
                    }),
                }}
              />
            )}
            {isReversed ? laterButton : earlierButton}
          </>
        }
        footer={
          <>
            {isReversed ? earlierButton : laterButton}
            <UpdateCaption query={query} />
          </>
        }
      />
    </LiveScreen>
  );
}
