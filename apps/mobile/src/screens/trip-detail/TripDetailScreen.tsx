import { isDuplicateFavourite } from '@departure-tracker/domain';
import { type ReactNode, useState } from 'react';

import { isPermanentError } from '../../api/ApiError';
import { ScrollContent } from '../../components/base/ScrollContent';
import { LiveScreen } from '../../components/live/LiveScreen';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import { AlertList } from '../../components/transit/AlertList';
import { PunctualityNote } from '../../components/transit/PunctualityNote';
import { TripFallback } from '../../components/transit/TripFallback';
import { useNavigator } from '../../navigation/ScreenContext';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { useTopBarButton } from '../../navigation/useTopBarButton';
import { useNetwork } from '../../network/NetworkContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { formatJourneyRoute } from '../../presentation/journeyText';
import { useTripQuery } from '../../queries/useTripQuery';
import { createFavouriteTrip } from '../../store/createFavouriteTrip';
import { useAppSelector } from '../../store/useAppSelector';
import { Timeline } from './Timeline';
import { TripActions } from './TripActions';
import { TripStatusBanner } from './TripStatusBanner';

export function TripDetailScreen(props: ScreenPropsByName['TripDetail']): ReactNode {
  const navigator = useNavigator();
  const network = useNetwork();
  const [destId, setDestId] = useState(props.journeyReference.destId);
  const journeyReference = { ...props.journeyReference, destId };
  const query = useTripQuery(journeyReference);
  // The cache can still hold a trip that a new timetable has removed.
  const trip = isPermanentError(query.error) ? undefined : query.data;
  const favourites = useAppSelector((state) => state.favourites);
  const isFavourite =
    trip &&
    favourites.some((favourite) => isDuplicateFavourite(favourite, createFavouriteTrip(trip)));

  useScreenTitle(trip && formatJourneyRoute(trip.journey, network));
  useTopBarButton({
    icon: isFavourite ? 'star-filled' : 'star',
    accessibilityLabel: isFavourite ? 'In favourites' : 'Add to favourites',
    // A favourite names stations, so it cannot select one of two calls at the same station.
    onPress: () =>
      navigator.pushScreen('FavouriteSetup', {
        journeyReference: { ...journeyReference, schedDep: undefined, schedArr: undefined },
      }),
  });

  if (!trip) {
    return (
      <ScrollContent>
        <TripFallback query={query} />
      </ScrollContent>
    );
  }
  return (
    <LiveScreen query={query}>
      <ScrollContent isRefreshable>
        <TripStatusBanner journey={trip.journey} />
        <TripActions trip={trip} />
        <AlertList alerts={trip.alerts} maxRowCount={3} />
        <Timeline
          tripRun={trip.tripRun}
          onwardTripRun={trip.onwardTripRun}
          journey={trip.journey}
          destIds={trip.destIds}
          onSelectDestination={setDestId}
        />
        <PunctualityNote journey={trip.journey} />
        <UpdateCaption query={query} />
      </ScrollContent>
    </LiveScreen>
  );
}
