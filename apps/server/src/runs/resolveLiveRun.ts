import { SECOND_MS } from '@departure-tracker/domain';

import { createEmptySnapshot } from '../realtime/createEmptySnapshot';
import { getStaleSinceMs } from '../realtime/getStaleSinceMs';
import type {
  RealtimeSnapshot,
  RunCancellation,
  RunPrediction,
} from '../realtime/RealtimeSnapshot';
import type { ScheduledRun } from '../timetable/Schedule';
import type { TransitState } from '../transit/TransitState';
import { estimateDelaySeconds } from './estimateDelaySeconds';
import { isRunCancelled } from './isRunCancelled';

/** A run with its live data. Every board row, leg, TripRun and vehicle derives from one. */
export interface LiveRun {
  run: ScheduledRun;
  nowMs: number;
  /** Empty for a run of a future service date, which uses the schedule only. */
  snapshot: RealtimeSnapshot;
  prediction: RunPrediction | undefined;
  cancellation: RunCancellation | undefined;
  isCancelled: boolean;
  /** From a late inbound vehicle. Applies to every call. */
  estimatedDelaySeconds: number | null;
  /** The call that the run has not left, whatever the time. Infinity when it is not held. */
  heldCallIndex: number;
}

const EMPTY_SNAPSHOT = createEmptySnapshot(0);

function isOnFutureServiceDate(run: ScheduledRun, nowMs: number): boolean {
  const serviceDayStartMs = run.startMs - run.trip.startSeconds * SECOND_MS;
  return serviceDayStartMs > nowMs;
}

/** A train held at the hub often has no prediction, but the hub's platform feed still lists it. */
function getHeldCallIndex(run: ScheduledRun, { schedule, snapshot, nowMs }: TransitState): number {
  const { hubStationId } = schedule;
  const assignment = snapshot.platformsByStationId.get(hubStationId)?.get(run.key);
  if (!assignment?.isListed || getStaleSinceMs(snapshot, 'hubPlatforms', nowMs) !== null) {
    return Infinity;
  }
  const callIndex = run.trip.pattern.calls.findIndex(
    (call) => call.stationId === hubStationId && call.canBoard,
  );
  return callIndex === -1 ? Infinity : callIndex;
}

/** The one place where the schedule, the snapshot and the current time meet. */
export function resolveLiveRun(run: ScheduledRun, state: TransitState): LiveRun {
  const { schedule, nowMs } = state;
  const snapshot = isOnFutureServiceDate(run, nowMs) ? EMPTY_SNAPSHOT : state.snapshot;
  const isCancelled = isRunCancelled(run, snapshot);
  return {
    run,
    nowMs,
    snapshot,
    prediction: snapshot.predictionsByRunKey.get(run.key),
    cancellation: snapshot.cancellationsByRunKey.get(run.key),
    isCancelled,
    estimatedDelaySeconds: isCancelled ? null : estimateDelaySeconds(run, snapshot),
    heldCallIndex: isCancelled ? Infinity : getHeldCallIndex(run, { schedule, snapshot, nowMs }),
  };
}
