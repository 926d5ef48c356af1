import {
  ACCESS_TIME_MIN,
  createJourneyReference,
  type Favourite,
  type FavouriteTrip,
  formatTripPattern,
  isDuplicateFavourite,
  type JourneyReference,
  type TripResponse,
} from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useApp } from '../../app/AppContext';
import { createUuid } from '../../platform/createUuid';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { findNextRun, useNextRunsQuery } from '../../queries/useNextRunsQuery';
import { useTripQuery } from '../../queries/useTripQuery';
import { createFavouriteTrip } from '../../store/createFavouriteTrip';
import { findSaveError, saveFavourite } from '../../store/favouritesSlice';
import { updateRuntime } from '../../store/runtimeSlice';
import { useAppSelector } from '../../store/useAppSelector';

export type FavouriteOptions = Pick<
  Favourite,
  'daysOfWeek' | 'alertsOn' | 'accessTimeMin' | 'departureReminderOn' | 'platformChangeOn'
>;

export type StopChange = Pick<JourneyReference, 'originId' | 'destId'>;

const DEFAULT_OPTIONS = {
  alertsOn: true,
  accessTimeMin: ACCESS_TIME_MIN.default,
  departureReminderOn: false,
  platformChangeOn: false,
};

interface FavouriteForm {
  /** The run whose stops are offered. It has no data when a saved favourite is edited offline. */
  tripQuery: UseQueryResult<TripResponse>;
  /** Undefined until the trip of a new favourite has loaded. */
  trip: FavouriteTrip | undefined;
  options: FavouriteOptions;
  /** Undefined for a new favourite. */
  savedFavourite: Favourite | undefined;
  /** The id of another favourite that is the same trip. */
  duplicateId: string | undefined;
  errorMessage: string | undefined;
  canSave: boolean;
  changeStop: (change: StopChange) => void;
  changeOptions: (changes: Partial<FavouriteOptions>) => void;
  saveForm: (trip: FavouriteTrip) => void;
}

export function useFavouriteForm(props: ScreenPropsByName['FavouriteSetup']): FavouriteForm {
  const { apiClient, device, store } = useApp();
  const [favouriteId] = useState(() => props.favouriteId ?? createUuid(device));
  const favourites = useAppSelector((state) => state.favourites);
  // Read once, so that the form stays as it is while the screen closes after a save or a deletion.
  const [savedFavourite] = useState(favourites.find(({ id }) => id === favouriteId));
  const nextJourney = findNextRun(useNextRunsQuery().data, favouriteId)?.journey;
  const [chosenReference, setChosenReference] = useState(props.journeyReference);
  const [optionChanges, setOptionChanges] = useState<Partial<FavouriteOptions>>({});

  const reference =
    chosenReference ?? (nextJourney ? createJourneyReference(nextJourney) : undefined);
  const tripQuery = useTripQuery(reference);
  // The next run can be shifted by a few minutes, so a saved trip stays as it is until changed.
  const trip = chosenReference
    ? tripQuery.data && createFavouriteTrip(tripQuery.data)
    : savedFavourite;
  const isTripLoading = chosenReference !== undefined && tripQuery.isPlaceholderData;
  const options = {
    ...(savedFavourite ?? { ...DEFAULT_OPTIONS, daysOfWeek: tripQuery.data?.daysOfWeek ?? [] }),
    ...optionChanges,
  };
  const otherFavourites = favourites.filter(({ id }) => id !== favouriteId);
  const errorMessage =
    options.daysOfWeek.length === 0
      ? 'Choose at least one day'
      : trip && findSaveError(trip, otherFavourites);

  function saveForm({ originId, destId, schedDepTime, legs }: FavouriteTrip): void {
    const now = new Date(apiClient.getServerNowMs()).toISOString();
    const newTrip = { originId, destId, schedDepTime, legs };
    store.dispatch(
      saveFavourite({
        ...options,
        ...newTrip,
        id: favouriteId,
        tripPattern: formatTripPattern(newTrip),
        createdAt: savedFavourite?.createdAt ?? now,
        updatedAt: now,
      }),
    );
    store.dispatch(updateRuntime({ createdFavouriteId: props.favouriteId ? null : favouriteId }));
  }

  return {
    tripQuery,
    trip,
    options,
    savedFavourite,
    duplicateId: trip && otherFavourites.find((other) => isDuplicateFavourite(other, trip))?.id,
    errorMessage,
    canSave: errorMessage === undefined && !isTripLoading,
    changeStop: (change) => setChosenReference(reference && { ...reference, ...change }),
    changeOptions: (changes) => setOptionChanges({ ...optionChanges, ...changes }),
    saveForm,
  };
}
