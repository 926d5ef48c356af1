import type { App } from '../../app/createApp';
import { createUuid } from '../../platform/createUuid';
import { deleteUserData } from '../../store/deleteUserData';
import { deleteUnreadableState } from '../../store/storedState';

/** Wipes the phone's copy. Synchronisation then sends the DELETE for the previous install id. */
export async function deleteLocalData({
  device,
  store,
  queryClient,
  queryPersister,
}: App): Promise<void> {
  store.dispatch(deleteUserData({ newInstallId: createUuid(device) }));
  deleteUnreadableState(device.storage);
  queryClient.clear();
  // Last, because it also cancels the write that the removal of each query has started.
  await queryPersister.removeClient();
}
