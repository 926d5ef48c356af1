import type { ReactNode } from 'react';

import { useApp } from '../../app/AppContext';
import { Box } from '../../components/base/Box';
import { ListRow } from '../../components/base/ListRow';
import { Text } from '../../components/base/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { deleteLocalData } from './deleteLocalData';

export function DeleteDataRow(): ReactNode {
  const app = useApp();
  const { dialogs, monitoring } = app.device;
  const isOnline = useIsOnline();

  async function confirmAndDeleteData(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your data?',
      message: `Your favourites, settings and history will be removed from this phone now, and from our server ${isOnline ? 'too' : 'when you next open the app online'}. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await deleteLocalData(app);
    }
  }

  return (
    <ListRow
      aria-label="Delete my data"
      onPress={() => void confirmAndDeleteData().catch(monitoring.captureError)}
    >
      <Box flex={1} gap="xxs" paddingVertical="xs">
        <Text color="danger">Delete my data</Text>
        <Text variant="detail">From this phone and from our server</Text>
      </Box>
    </ListRow>
  );
}
