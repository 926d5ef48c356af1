import { parseServiceTime } from '@departure-tracker/domain';

import type { ScheduledJourney } from '../journeys/ScheduledJourney';
import { getCall } from '../timetable/scheduledCalls';

/** Returns the scheduled departure in seconds from the start of the journey's service date. */
export function getDepartureSeconds({ legs }: ScheduledJourney): number {
  const [{ run, boardingIndex }] = legs;
  return run.trip.startSeconds + getCall(run, boardingIndex).departureOffsetSeconds;
}

/** Returns the journey's scheduled departure minus a favourite's `schedDepTime`. */
export function getShiftMin(journey: ScheduledJourney, schedDepTime: string): number {
  return Math.floor((getDepartureSeconds(journey) - parseServiceTime(schedDepTime)) / 60);
}
