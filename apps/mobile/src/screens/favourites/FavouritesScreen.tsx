import type { ReactNode } from 'react';

import { AlertStatusBanner } from '../../components/AlertStatusBanner';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Text } from '../../components/base/Text';
import { LiveScreen } from '../../components/live/LiveScreen';
import { UpdateCaption } from '../../components/live/UpdateCaption';
import { useNavigator } from '../../navigation/ScreenContext';
import { useTopBarButton } from '../../navigation/useTopBarButton';
import { findNextRun, useNextRunsQuery } from '../../queries/useNextRunsQuery';
import { useAppSelector } from '../../store/useAppSelector';
import { FavouriteRow } from './FavouriteRow';
import { ReturnTripBanner } from './ReturnTripBanner';
import { UndoBar } from './UndoBar';
import { WatchedTrips } from './WatchedTrips';

export function FavouritesScreen(): ReactNode {
  const navigator = useNavigator();
  const favourites = useAppSelector((state) => state.favourites);
  const query = useNextRunsQuery();
  const deletedFavourite = useAppSelector((state) => state.runtime.deletedFavourite);
  const hasFavourites = favourites.length > 0;

  useTopBarButton({
    icon: 'history',
    accessibilityLabel: 'History',
    onPress: () => navigator.pushScreen('History', {}),
  });

  return (
    <>
      <LiveScreen query={query}>
        <CardList
          items={favourites}
          getKey={(favourite) => favourite.id}
          renderRow={(favourite) => (
            <FavouriteRow favourite={favourite} nextRun={findNextRun(query.data, favourite.id)} />
          )}
          isRefreshable
          header={
            <>
              <AlertStatusBanner />
              <ReturnTripBanner nextRunsResponse={query.data} />
            </>
          }
          emptyState={
            <EmptyState
              icon="star"
              title="No favourites yet"
              message="Star your regular trip to see when to leave, and to hear when it’s disrupted."
              actions={[
                { label: 'Find a trip', onPress: () => navigator.resetToTab('TripFinder') },
              ]}
            />
          }
          footer={
            <>
              {hasFavourites && (
                <Text variant="caption" paddingHorizontal="xs">
                  Tap a trip to edit it, or swipe left to delete it.
                </Text>
              )}
              <WatchedTrips />
              <UpdateCaption query={query} />
            </>
          }
        />
      </LiveScreen>
      {deletedFavourite && <UndoBar favourite={deletedFavourite} />}
    </>
  );
}
