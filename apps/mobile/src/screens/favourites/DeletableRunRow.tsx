import type { ReactNode } from 'react';

import { useApp } from '../../app/AppContext';
import { Box } from '../../components/base/Box';
import { RunRow } from '../../components/transit/RunRow';
import type { RunDisplay } from '../../presentation/RunDisplay';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface DeletableRunRowProps {
  runDisplay: RunDisplay;
  onPress: () => void;
  onDelete: () => void;
}

/** Deletes by swipe, or by an accessibility action for riders who cannot swipe. */
export function DeletableRunRow({
  runDisplay,
  onPress,
  onDelete,
}: DeletableRunRowProps): ReactNode {
  const { SwipeRow } = useApp().device.components;
  return (
    <SwipeRow onDelete={onDelete}>
      <Box backgroundColor="surface">
        <RunRow
          runDisplay={runDisplay}
          hasStatusChip
          onPress={onPress}
          accessibilityActions={[DELETE_ACTION]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === DELETE_ACTION.name) {
              onDelete();
            }
          }}
        />
      </Box>
    </SwipeRow>
  );
}
