import { SECOND_MS } from '@departure-tracker/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { useApp } from '../app/AppContext';
import { useIsScreenVisible } from '../navigation/ScreenContext';
import { useAppSelector } from '../store/useAppSelector';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Derives a value from the server's time, and re-renders only when that value changes. `nowMs` is
 * rounded up to a tick, so that a countdown never overstates the time left. The clock ticks only
 * while the screen is visible in a foreground app.
 */
export function useClockValue<Value extends boolean | number | string | undefined>(
  selectValue: (nowMs: number) => Value,
): Value {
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
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(Math.ceil(apiClient.getServerNowMs() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}
