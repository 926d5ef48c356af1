import { getCall } from '../timetable/scheduledCalls';
import type { ScheduledJourney, StationPair } from './ScheduledJourney';

export function getStationPair({ legs }: ScheduledJourney): StationPair {
  const [firstLeg, lastLeg = firstLeg] = legs;
  return {
    originId: getCall(firstLeg.run, firstLeg.boardingIndex).stationId,
    destId: getCall(lastLeg.run, lastLeg.alightingIndex).stationId,
  };
}
