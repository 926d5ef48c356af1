import { HttpError } from '../http/HttpError';
import type { Schedule } from '../timetable/Schedule';

/** Resolves a request parameter that holds the id of any stop in a station, or throws a 404. */
export function getStationId(schedule: Schedule, parameterName: string, stopId: string): string {
  const station = schedule.findStation(stopId);
  if (!station) {
    throw new HttpError(404, `${parameterName} "${stopId}" is not a station in the timetable`);
  }
  return station.id;
}
