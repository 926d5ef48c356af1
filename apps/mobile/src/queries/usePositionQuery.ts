import { type Coordinates, MINUTE_MS } from '@departure-tracker/domain';
import { skipToken, type UseQueryResult } from '@tanstack/react-query';

import { useApp } from '../app/AppContext';
import { useAppSelector } from '../store/useAppSelector';
import { useScreenQuery } from './useScreenQuery';

/** The rider's position. It has no data without the location permission, and is never stored. */
export function usePositionQuery(options?: {
  refetchInterval: number;
}): UseQueryResult<Coordinates> {
  const { device } = useApp();
  const isGranted = useAppSelector((state) => state.runtime.permissions.location === 'granted');
  return useScreenQuery({
    queryKey: ['position', isGranted],
    queryFn: isGranted ? () => device.location.getCurrentPosition() : skipToken,
    networkMode: 'always',
    staleTime: MINUTE_MS,
    ...options,
  });
}
