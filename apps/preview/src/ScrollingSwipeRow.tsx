import { Button } from '@departure-tracker/mobile/src/components/base/Button';
import type { SwipeRowProps } from '@departure-tracker/mobile/src/platform/DeviceComponents';
import type { ReactNode } from 'react';

/** Horizontal scrolling reveals the action that a swipe reveals on a phone. */
export function ScrollingSwipeRow({ onDelete, children }: SwipeRowProps): ReactNode {
  return (
    <div style={{ display: 'flex', overflowX: 'auto', scrollbarWidth: 'none' }}>
      <div style={{ flex: '0 0 100%' }}>{children}</div>
      <Button label="Delete" onPress={onDelete} />
    </div>
  );
}
