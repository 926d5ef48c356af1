import { type CalendarDate, getLocalDate } from '@departure-tracker/domain';

import { useNetwork } from '../network/NetworkContext';
import { useNowMs } from './useNowMs';

/** Returns the current date in the agency's time zone. */
export function useToday(): CalendarDate {
  return getLocalDate(useNowMs(), useNetwork().region.timeZone);
}
