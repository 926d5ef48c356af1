import type { NextRunsResponse } from '@departure-tracker/domain';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { Banner } from '../../components/base/Banner';
import { useNavigator } from '../../navigation/ScreenContext';
import { findNextRun } from '../../queries/useNextRunsQuery';
import { updateRuntime } from '../../store/runtimeSlice';
import { useAppSelector } from '../../store/useAppSelector';
import { createReturnSearch } from './createReturnSearch';

/** Offers the opposite direction of a favourite that was just created, unless it is saved too. */
export function ReturnTripBanner({
  nextRunsResponse,
}: {
  nextRunsResponse: NextRunsResponse | undefined;
}): ReactNode {
  const navigator = useNavigator();
  const dispatch = useDispatch();
  const favourites = useAppSelector((state) => state.favourites);
  const createdFavouriteId = useAppSelector((state) => state.runtime.createdFavouriteId);
  const favourite = favourites.find(({ id }) => id === createdFavouriteId);
  if (
    !favourite ||
    favourites.some(
      ({ originId, destId }) => originId === favourite.destId && destId === favourite.originId,
    )
  ) {
    return null;
  }
  const initialSearch = createReturnSearch(
    favourite,
    findNextRun(nextRunsResponse, favourite.id)?.journey?.legs[0].serviceDate,
  );

  function dismissBanner(): void {
    dispatch(updateRuntime({ createdFavouriteId: null }));
  }

  function searchReturnTrip(): void {
    dismissBanner();
    navigator.pushScreen('TripFinder', { initialSearch });
  }

  return (
    <Banner
      tone="accent"
      icon="circle-check"
      title="Favourite saved"
      message="Do you ride back the same way?"
      actions={[
        { label: 'Add return trip', onPress: searchReturnTrip },
        { label: 'Not now', onPress: dismissBanner },
      ]}
    />
  );
}
