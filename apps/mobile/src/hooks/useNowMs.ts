import { useClockValue } from './useClockValue';

/** Returns the server's time, and re-renders on every tick. */
export function useNowMs(): number {
  return useClockValue((nowMs) => nowMs);
}
