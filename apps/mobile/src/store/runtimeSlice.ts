import type { Favourite } from '@departure-tracker/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionName, PermissionStatus } from '../platform/Device';
import { deleteUserData } from './deleteUserData';
import { deleteFavourite } from './favouritesSlice';

interface RuntimeState {
  isOnline: boolean;
  isForeground: boolean;
  /** A permission is absent until its first check completes. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  hasStorageFailed: boolean;
  hasSyncFailed: boolean;
  /** The favourite that was just created, for which Favourites offers a return trip. */
  createdFavouriteId: string | null;
  /** The favourite that was just deleted, which Favourites offers to restore. */
  deletedFavourite: Favourite | null;
}

const initialState: RuntimeState = {
  isOnline: true,
  isForeground: true,
  permissions: {},
  hasStorageFailed: false,
  hasSyncFailed: false,
  createdFavouriteId: null,
  deletedFavourite: null,
};

/** State that lasts until the process exits. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    updateRuntime: (runtime, { payload }: PayloadAction<Partial<RuntimeState>>) => ({
      ...runtime,
      ...payload,
    }),
    setPermission: (
      runtime,
      { payload }: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) => {
      const { name, status } = payload;
      // Android reports `blocked` only as the result of a request. Each later check says `denied`.
      if (runtime.permissions[name] !== 'blocked' || status !== 'denied') {
        runtime.permissions[name] = status;
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(deleteFavourite, (runtime, { payload: favourite }) => {
        runtime.deletedFavourite = favourite;
      })
      .addCase(deleteUserData, (runtime) => {
        runtime.deletedFavourite = null;
      });
  },
});

export const { updateRuntime, setPermission } = runtimeSlice.actions;
