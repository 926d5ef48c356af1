import type { QueryClient } from '@tanstack/react-query';

import { ApiClient } from '../api/ApiClient';
import type { Device } from '../platform/Device';
import { createQueryClient } from '../queries/createQueryClient';
import { type AppStore, createStore } from '../store/createStore';

/** The objects that all screens share. Each screen is a separate React root. */
export interface App {
  device: Device;
  store: AppStore;
  apiClient: ApiClient;
  queryClient: QueryClient;
}

export function createApp({ device, serverUrl }: { device: Device; serverUrl: string }): App {
  return {
    device,
    store: createStore(device),
    apiClient: new ApiClient(serverUrl, device.clock),
    queryClient: createQueryClient(device.monitoring),
  };
}
