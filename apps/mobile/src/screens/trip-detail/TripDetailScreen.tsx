import { isDuplicateFavourite } from '@departure-tracker/domain';
import { type ReactNode, useState } from 'react';

import { hasHttpStatus } from '../../api/ApiError';
import { EmptyState } from '../../components/base/EmptyState';
import { ScrollContent } from '../../components/base/ScrollContent';
import { LiveScreen } from '../../components/live/LiveScreen';
import { QueryFallback } from '../../components/live/QueryFallback';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import { AlertList } from '../../components/transit/AlertList';
import { PunctualityNote } from '../../components/transit/PunctualityNote';
import { useNavigator } from '../../navigation/ScreenContext';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { useTopBarButton } from '../../navigation/useTopBarButton';
import { useNetwork } from '../../network/NetworkContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { formatJourneyRoute } from '../../presentation/RunDisplay';
import { useTripQuery } from '../../queries/useTripQuery';
import { createFavouriteTrip } from '../../store/createFavouriteTrip';
import { useAppSelector } from '../../store/useAppSelector';
import { Timeline } from './Timeline';
import { TripActions } from './TripActions';
import { TripStatusBanner } from './TripStatusBanner';

export function TripDetailScreen(props: ScreenPropsByName['TripDetail']): ReactNode {
  const navigator = useNavigator();
  const network = useNetwork();
  const [journeyReference, setJourneyReference] = useState(props.journeyReference);
  const query = useTripQuery(journeyReference);
  const trip = query.data;
  const favourites = useAppSelector((state) => state.favourites);
  const isFavourite =
    trip &&
    favourites.some((favourite) => isDuplicateFavourite(favourite, createFavouriteTrip(trip)));

  useScreenTitle(trip && formatJourneyRoute(trip.journey, network));
  useTopBarButton({
    icon: isFavourite ? 'star-filled' : 'star',
    accessibilityLabel: isFavourite ? 'In favourites' : 'Add to favourites',
    onPress: () => navigator.pushScreen('FavouriteSetup', { journeyReference }),
  });

  const fallback = hasHttpStatus(query.error, [400, 404]) ? (
    <EmptyState
      icon="calendar"
      title="This trip is no longer in the timetable"
      message="It may have finished, or the timetable has changed."
      actions={[{ label: 'Find a trip', onPress: () => navigator.resetToTab('TripFinder') }]}
    />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <LiveScreen query={query}>
      <ScrollContent onRefresh={query.refetch}>
        {trip ? (
          <>
            <TripStatusBanner journey={trip.journey} />
            <TripActions trip={trip} />
            <AlertList alerts={trip.alerts} maxRowCount={3} />
            <Timeline
              trip={trip}
              onSelectDestination={(destId) => setJourneyReference({ ...journeyReference, destId })}
            />
            <PunctualityNote journey={trip.journey} />
            <UpdateCaption query={query} />
          </>
        ) : (
          fallback
        )}
      </ScrollContent>
    </LiveScreen>
  );
}
