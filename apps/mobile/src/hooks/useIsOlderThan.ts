import type { LiveResponse } from '@departure-tracker/domain';

import { useClockValue } from './useClockValue';

export function useIsOlderThan(response: LiveResponse | undefined, maxAgeMs: number): boolean {
  return useClockValue(
    (nowMs) => response !== undefined && nowMs - Date.parse(response.generatedAt) > maxAgeMs,
  );
}
