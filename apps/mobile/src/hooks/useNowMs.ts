import { SECOND_MS } from '@departure-tracker/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { useApp } from '../app/AppContext';
import { useIsScreenVisible } from '../navigation/ScreenContext';
import { useAppSelector } from '../store/useAppSelector';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Returns the server's time, rounded up to a tick so that a countdown never overstates the time
 * left. It ticks only while the screen is visible in a foreground app.
 */
export function useNowMs(): number {
  const { apiClient } = useApp();
  const isVisible = useIsScreenVisible();
  const isForeground = useAppSelector((state) => state.runtime.isForeground);
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = isVisible && isForeground ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isVisible, isForeground],
  );
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.ceil(apiClient.getServerNowMs() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS,
  );
}
