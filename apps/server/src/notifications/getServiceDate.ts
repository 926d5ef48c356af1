import type { CalendarDate } from '@departure-tracker/domain';

import type { ScheduledJourney } from '../journeys/ScheduledJourney';

/** A journey belongs to the service date of its first leg. */
export function getServiceDate({ legs }: ScheduledJourney): CalendarDate {
  return legs[0].run.serviceDate;
}
