import { useAppSelector } from '../store/useAppSelector';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.runtime.isOnline);
}
