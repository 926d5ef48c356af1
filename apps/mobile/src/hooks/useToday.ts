import { type CalendarDate, getLocalDate } from '@departure-tracker/domain';

import { useNetwork } from '../network/NetworkContext';
import { useClockValue } from './useClockValue';

/** Returns the current date in the agency's time zone. */
export function useToday(): CalendarDate {
  const { timeZone } = useNetwork().region;
  return useClockValue((nowMs) => getLocalDate(nowMs, timeZone));
}
