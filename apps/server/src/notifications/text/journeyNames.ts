import { formatClockTime } from '@departure-tracker/domain';

import { getStationPair } from '../../journeys/getStationPair';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { Schedule } from '../../timetable/Schedule';

export function getStationName(stationId: string, schedule: Schedule): string {
  return schedule.findStation(stationId)?.shortName ?? stationId;
}

/** Riders call a trip by its scheduled departure, such as "08:21", also when it is late. */
export function formatTripName({ scheduledJourney }: LiveJourney, schedule: Schedule): string {
  return formatClockTime(scheduledJourney.departureMs, schedule.timeZone);
}

export function formatTitle({ scheduledJourney }: LiveJourney, schedule: Schedule): string {
  const { originId, destId } = getStationPair(scheduledJourney);
  return `${getStationName(originId, schedule)} to ${getStationName(destId, schedule)}`;
}
