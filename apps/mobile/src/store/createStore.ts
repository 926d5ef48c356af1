import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { createUuid } from '../platform/createUuid';
import type { Device } from '../platform/Device';
import { arrivalSubscriptionsSlice } from './arrivalSubscriptionsSlice';
import { favouritesSlice } from './favouritesSlice';
import { installationSlice } from './installationSlice';
import { observeStore } from './observeStore';
import { prefsSlice } from './prefsSlice';
import { recentsSlice } from './recentsSlice';
import { runtimeSlice, updateRuntime } from './runtimeSlice';
import { readStoredState, type StoredState, writeStoredState } from './storedState';

const reducer = combineSlices(
  prefsSlice,
  favouritesSlice,
  arrivalSubscriptionsSlice,
  installationSlice,
  recentsSlice,
  runtimeSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState>;

function selectStoredState(state: RootState): StoredState {
  const { prefs, favourites, arrivalSubscriptions, installation, recents } = state;
  return { prefs, favourites, arrivalSubscriptions, installation, recents };
}

/** Creates a store that starts from the device's storage and writes each change back to it. */
export function createStore(
  device: Pick<Device, 'storage' | 'monitoring' | 'createRandomBytes'>,
): AppStore {
  const preloadedState = readStoredState(device) ?? {
    installation: { ...installationSlice.getInitialState(), installId: createUuid(device) },
  };
  const store = configureStore({
    reducer,
    preloadedState,
    // Immer freezes the state and a schema describes it, so these development checks add nothing.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });

  observeStore(store, selectStoredState, (storedState) => {
    try {
      writeStoredState(device.storage, storedState);
      store.dispatch(updateRuntime({ hasStorageFailed: false }));
    } catch (error) {
      device.monitoring.captureError(error);
      store.dispatch(updateRuntime({ hasStorageFailed: true }));
    }
  });
  return store;
}
