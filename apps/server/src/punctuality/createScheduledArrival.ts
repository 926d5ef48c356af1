import type { ScheduledRun } from '../timetable/Schedule';
import type { Call } from '../timetable/Timetable';
import type { ScheduledArrival } from './PunctualityTables';

export function createScheduledArrival(
  { trip, serviceDate }: ScheduledRun,
  call: Call,
): ScheduledArrival {
  return {
    lineId: trip.line.id,
    tripNumber: trip.tripNumber,
    stationId: call.stationId,
    serviceDate,
    serviceTimeSeconds: trip.startSeconds + call.arrivalOffsetSeconds,
  };
}
