import type { ReactNode } from 'react';

import { useApp } from '../../app/AppContext';
import { Box } from '../../components/base/Box';
import { ListRow } from '../../components/base/ListRow';
import { Text } from '../../components/base/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createUuid } from '../../platform/createUuid';
import { deleteQueryCache } from '../../queries/persistQueryCache';
import { deleteUserData } from '../../store/deleteUserData';
import { deleteUnreadableState } from '../../store/storedState';

export function DeleteDataRow(): ReactNode {
  const { device, store, queryClient } = useApp();
  const isOnline = useIsOnline();

  async function confirmAndDeleteData(): Promise<void> {
    const isConfirmed = await device.dialogs.requestConfirmation({
      title: 'Delete your data?',
      message: `Your favourites, settings and history will be removed from this phone now, and from our server ${isOnline ? 'too' : 'when you next open the app online'}. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      store.dispatch(deleteUserData({ newInstallId: createUuid(device) }));
      deleteUnreadableState(device.storage);
      deleteQueryCache(queryClient, device.storage);
    }
  }

  return (
    <ListRow aria-label="Delete my data" onPress={() => void confirmAndDeleteData()}>
      <Box flex={1} gap="xxs" paddingVertical="xs">
        <Text color="danger">Delete my data</Text>
        <Text variant="detail">From this phone and from our server</Text>
      </Box>
    </ListRow>
  );
}
