import { getDayOfWeek } from '@departure-tracker/domain';

import { memoizeByObject } from '../../collections/memoizeByObject';
import type { ScheduledJourney } from '../../journeys/ScheduledJourney';
import type { ScheduledRun } from '../../timetable/Schedule';
import type { Rider } from '../Recipient';

/** Memoised, because parsing the date would cost more than all rules for an undisrupted run. */
const getRunDayOfWeek = memoizeByObject((run: ScheduledRun) => getDayOfWeek(run.serviceDate));

/** `daysOfWeek` refers to the service date: Friday's 24:20 is a Friday trip. */
export function isRiding({ daysOfWeek }: Rider, { legs }: ScheduledJourney): boolean {
  return daysOfWeek.includes(getRunDayOfWeek(legs[0].run));
}
