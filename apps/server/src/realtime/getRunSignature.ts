import type { ScheduledRun } from '../timetable/Schedule';

/** Equal for two versions of a run exactly when their stations and times are equal. */
export function getRunSignature({ startMs, trip }: ScheduledRun): string {
  const callSignatures = trip.pattern.calls.map(
    (call) => `${call.stationId} ${call.arrivalOffsetSeconds} ${call.departureOffsetSeconds}`,
  );
  return [startMs, ...callSignatures].join();
}
