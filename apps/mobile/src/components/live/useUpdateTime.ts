import { formatClockTime, getLocalDate, type LiveResponse } from '@departure-tracker/domain';

import { useToday } from '../../hooks/useToday';
import { useNetwork } from '../../network/NetworkContext';
import { formatDate } from '../../presentation/formatDate';

/** Returns when `response` was generated as HH:mm, with the day unless it is today. */
export function useUpdateTime(response: LiveResponse | undefined): string | undefined {
  const { timeZone } = useNetwork().region;
  const today = useToday();
  if (!response) {
    return undefined;
  }
  const time = formatClockTime(response.generatedAt, timeZone);
  const date = getLocalDate(response.generatedAt, timeZone);
  return date === today ? time : `${time} (${formatDate(date, today)})`;
}
