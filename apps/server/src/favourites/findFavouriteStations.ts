import type { StationPair } from '../journeys/ScheduledJourney';
import type { Schedule } from '../timetable/Schedule';

/** A later timetable can drop a saved station, or merge it into a station with another id. */
export function findFavouriteStations(
  schedule: Schedule,
  { originId, destId }: StationPair,
): StationPair | undefined {
  const origin = schedule.findStation(originId);
  const destination = schedule.findStation(destId);
  return origin && destination && { originId: origin.id, destId: destination.id };
}
