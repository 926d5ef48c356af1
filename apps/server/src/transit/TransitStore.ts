import { EventEmitter } from 'node:events';

import { HttpError } from '../http/HttpError';
import { alignSnapshot } from '../realtime/alignSnapshot';
import { createEmptySnapshot } from '../realtime/createEmptySnapshot';
import type { RealtimeSnapshot } from '../realtime/RealtimeSnapshot';
import type { Clock } from '../time/Clock';
import type { Schedule } from '../timetable/Schedule';
import type { TransitState } from './TransitState';

/** Holds the current schedule and snapshot, and emits an event when either is replaced. */
export class TransitStore extends EventEmitter<{ schedule: []; snapshot: [] }> {
  private schedule: Schedule | undefined;
  private snapshot: RealtimeSnapshot;

  constructor(private readonly clock: Clock) {
    super();
    this.snapshot = createEmptySnapshot(clock.getNowMs());
  }

  /** Returns undefined until a timetable is loaded. */
  findState(): TransitState | undefined {
    const { schedule, snapshot, clock } = this;
    return schedule && { schedule, snapshot, nowMs: clock.getNowMs() };
  }

  getState(): TransitState {
    const state = this.findState();
    if (!state) {
      throw new HttpError(503, 'No timetable is loaded yet');
    }
    return state;
  }

  getSnapshot(): RealtimeSnapshot {
    return this.snapshot;
  }

  setSchedule(schedule: Schedule): void {
    this.snapshot = alignSnapshot(this.snapshot, schedule);
    this.schedule = schedule;
    this.emit('schedule');
  }

  setSnapshot(snapshot: RealtimeSnapshot): void {
    this.snapshot = snapshot;
    this.emit('snapshot');
  }
}
