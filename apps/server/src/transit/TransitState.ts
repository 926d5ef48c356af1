import type { RealtimeSnapshot } from '../realtime/RealtimeSnapshot';
import type { Schedule } from '../timetable/Schedule';

/** The whole input of every transit query and notification rule. */
export interface TransitState {
  schedule: Schedule;
  snapshot: RealtimeSnapshot;
  nowMs: number;
}
