import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { deleteSubscription, saveSubscription } from './arrivalSubscriptionsSlice';
import { deleteUserData } from './deleteUserData';
import { deleteFavourite, saveFavourite } from './favouritesSlice';
import { updatePrefs } from './prefsSlice';

export const installationStateSchema = z.object({
  installId: z.uuid(),
  isOnboarded: z.boolean(),
  /** Grows with each change that the server must learn of. */
  revision: z.int(),
  /** The last revision that the server accepted for `installId`. */
  confirmedRevision: z.int().nullable(),
  /** Earlier install ids whose DELETE has not succeeded yet. */
  pendingDeletionIds: z.array(z.uuid()),
});
type InstallationState = z.infer<typeof installationStateSchema>;

const initialState: InstallationState = {
  // `createStore` always preloads an id, because a reducer cannot generate one.
  installId: '',
  isOnboarded: false,
  revision: 0,
  confirmedRevision: null,
  pendingDeletionIds: [],
};

function assignInstallId(installation: InstallationState, newInstallId: string): void {
  installation.pendingDeletionIds.push(installation.installId);
  installation.installId = newInstallId;
  installation.confirmedRevision = null;
}

const isSynchronisedChange = isAnyOf(
  updatePrefs,
  saveFavourite,
  deleteFavourite,
  saveSubscription,
  deleteSubscription,
  deleteUserData,
);

export const installationSlice = createSlice({
  name: 'installation',
  initialState,
  reducers: {
    completeOnboarding: (installation) => {
      installation.isOnboarded = true;
      installation.revision += 1;
    },
    confirmRevision: (
      installation,
      { payload }: PayloadAction<{ installId: string; revision: number }>,
    ) => {
      // "Delete my data" can replace the id while its PUT is in flight.
      if (payload.installId === installation.installId) {
        installation.confirmedRevision = payload.revision;
      }
    },
    replaceInstallId: (installation, { payload: newInstallId }: PayloadAction<string>) => {
      assignInstallId(installation, newInstallId);
    },
    confirmDeletion: (installation, { payload: installId }: PayloadAction<string>) => {
      installation.pendingDeletionIds = installation.pendingDeletionIds.filter(
        (id) => id !== installId,
      );
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(deleteUserData, (installation, { payload }) => {
        assignInstallId(installation, payload.newInstallId);
        installation.isOnboarded = false;
      })
      .addMatcher(isSynchronisedChange, (installation) => {
        installation.revision += 1;
      });
  },
});

export const { completeOnboarding, confirmRevision, replaceInstallId, confirmDeletion } =
  installationSlice.actions;
