import {
  type Favourite,
  type FavouriteTrip,
  isDuplicateFavourite,
  MAX_FAVOURITE_COUNT,
} from '@departure-tracker/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deleteUserData } from './deleteUserData';

/** Returns, in the rider's words, why `trip` cannot be saved beside `otherFavourites`. */
export function findSaveError(
  trip: FavouriteTrip,
  otherFavourites: Favourite[],
): string | undefined {
  if (otherFavourites.some((favourite) => isDuplicateFavourite(favourite, trip))) {
    return 'Already in favourites';
  }
  if (otherFavourites.length >= MAX_FAVOURITE_COUNT) {
    return `You can save up to ${MAX_FAVOURITE_COUNT} favourites. Delete one to add this trip.`;
  }
  return undefined;
}

const initialState: Favourite[] = [];

/** The state is ordered by departure time. */
export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    saveFavourite: (favourites, { payload: favourite }: PayloadAction<Favourite>) => {
      const otherFavourites = favourites.filter(({ id }) => id !== favourite.id);
      // The server refuses a whole list that breaks these rules, which would stop every alert.
      if (findSaveError(favourite, otherFavourites)) {
        return favourites;
      }
      return [...otherFavourites, favourite].sort((first, second) =>
        first.schedDepTime.localeCompare(second.schedDepTime),
      );
    },
    deleteFavourite: (favourites, { payload: favourite }: PayloadAction<Favourite>) =>
      favourites.filter(({ id }) => id !== favourite.id),
  },
  extraReducers: (builder) => {
    builder.addCase(deleteUserData, () => initialState);
  },
});

export const { saveFavourite, deleteFavourite } = favouritesSlice.actions;
