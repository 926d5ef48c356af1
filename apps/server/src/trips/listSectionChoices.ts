import type { TripResponse } from '@departure-tracker/domain';

import { getItem } from '../collections/getItem';
import type { ScheduledJourney } from '../journeys/ScheduledJourney';
import type { Call } from '../timetable/Timetable';

/** A looping trip calls at a station twice, and can return to the other end of the section. */
function listStationIds(calls: Call[], otherEnd: Call): string[] {
  const stationIds = new Set(calls.map((call) => call.stationId));
  stationIds.delete(otherEnd.stationId);
  return [...stationIds];
}

/** Lists the stations that can replace each end of `journey` while its other end stays. */
export function listSectionChoices({
  legs,
}: ScheduledJourney): Pick<TripResponse, 'originIds' | 'destIds'> {
  const [firstLeg, lastLeg = firstLeg] = legs;
  const firstCalls = firstLeg.run.trip.pattern.calls;
  const lastCalls = lastLeg.run.trip.pattern.calls;
  return {
    originIds: listStationIds(
      firstCalls.slice(0, firstLeg.alightingIndex).filter((call) => call.canBoard),
      getItem(lastCalls, lastLeg.alightingIndex),
    ),
    destIds: listStationIds(
      lastCalls.slice(lastLeg.boardingIndex + 1).filter((call) => call.canAlight),
      getItem(firstCalls, firstLeg.boardingIndex),
    ),
  };
}
