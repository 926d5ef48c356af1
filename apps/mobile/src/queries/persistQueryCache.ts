import { DAY_MS } from '@departure-tracker/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import { type Persister, persistQueryClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage, Unsubscribe } from '../platform/Device';

/** Covers a long weekend between commutes. */
export const MAX_CACHE_AGE_MS = 5 * DAY_MS;

const CACHE_KEY = 'queryCache';

/** Restored responses are not validated again. Change this when a response schema changes. */
const CACHE_VERSION = '1';

function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS;
}

export function createQueryPersister(storage: KeyValueStorage): Persister {
  return createAsyncStoragePersister({ storage, key: CACHE_KEY });
}

/** Restores the stored cache, and stores each later change. */
export function persistQueryCache(
  queryClient: QueryClient,
  persister: Persister,
): { restoration: Promise<void>; stopPersisting: Unsubscribe } {
  const [stopPersisting, hydration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  // Hydration rejects after discarding a corrupt cache, which needs no further handling.
  // Invalidation marks restored data as stale however recent it is, so it is never shown as live.
  const restoration = Promise.allSettled([hydration]).then(() =>
    queryClient.invalidateQueries({ refetchType: 'none' }),
  );
  return { restoration, stopPersisting };
}
