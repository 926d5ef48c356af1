import type { RealtimeSnapshot } from '../realtime/RealtimeSnapshot';
import type { ScheduledRun } from '../timetable/Schedule';

/** Either the trip updates or the operator's list of cancellations can cancel a run. */
export function isRunCancelled({ key }: ScheduledRun, snapshot: RealtimeSnapshot): boolean {
  return (
    snapshot.predictionsByRunKey.get(key)?.isCancelled === true ||
    snapshot.cancellationsByRunKey.get(key)?.isCancelled === true
  );
}
