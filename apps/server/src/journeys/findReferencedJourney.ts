import type { JourneyReference } from '@departure-tracker/domain';

import { HttpError } from '../http/HttpError';
import type { Schedule } from '../timetable/Schedule';
import { getReferencedJourney } from './getReferencedJourney';
import type { ScheduledJourney } from './ScheduledJourney';

/** For a stored reference, which a new timetable can invalidate at any time. */
export function findReferencedJourney(
  schedule: Schedule,
  reference: JourneyReference,
): ScheduledJourney | undefined {
  try {
    return getReferencedJourney(schedule, reference);
  } catch (error) {
    if (error instanceof HttpError) {
      return undefined;
    }
    throw error;
  }
}
