import type { Station } from '@departure-tracker/domain';

import { useAppSelector } from '../store/useAppSelector';
import { useNetwork } from './NetworkContext';

/** Returns undefined when no home station is set, and when it has left the timetable. */
export function useHomeStation(): Station | undefined {
  const homeStationId = useAppSelector((state) => state.prefs.homeStationId);
  return useNetwork().findStation(homeStationId);
}
