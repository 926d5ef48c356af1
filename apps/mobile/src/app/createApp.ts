import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';

import { ApiClient } from '../api/ApiClient';
import type { Device } from '../platform/Device';
import { createQueryClient } from '../queries/createQueryClient';
import { createQueryPersister } from '../queries/persistQueryCache';
import { type AppStore, createStore } from '../store/createStore';

/** The objects that all screens share. Each screen is a separate React root. */
export interface App {
  device: Device;
  store: AppStore;
  apiClient: ApiClient;
  queryClient: QueryClient;
  queryPersister: Persister;
}

export function createApp({ device, serverUrl }: { device: Device; serverUrl: string }): App {
  return {
    device,
    store: createStore(device),
    apiClient: new ApiClient(serverUrl, device.clock),
    queryClient: createQueryClient(device.monitoring),
    queryPersister: createQueryPersister(device.storage),
  };
}
