import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionName, PermissionStatus } from '../platform/Device';

interface RuntimeState {
  isOnline: boolean;
  isForeground: boolean;
  /** A permission is absent until its first check completes. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  hasStorageFailed: boolean;
  hasSyncFailed: boolean;
  /** The favourite that was just created, for which Favourites offers a return trip. */
  createdFavouriteId: string | null;
}

const initialState: RuntimeState = {
  isOnline: true,
  isForeground: true,
  permissions: {},
  hasStorageFailed: false,
  hasSyncFailed: false,
  createdFavouriteId: null,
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
      runtime.permissions[payload.name] = payload.status;
    },
  },
});

export const { updateRuntime, setPermission } = runtimeSlice.actions;
