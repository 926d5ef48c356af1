import { SECOND_MS } from '@departure-tracker/domain';

import { isDelayed } from '../realtime/isDelayed';
import type { CallPrediction } from '../realtime/RealtimeSnapshot';
import {
  getCall,
  getScheduledArrivalMs,
  getScheduledDepartureMs,
  getStopId,
} from '../timetable/scheduledCalls';
import type { Call } from '../timetable/Timetable';
import type { LiveRun } from './resolveLiveRun';

/** One call of a live run, in numbers. Queries filter on these, and format only their results. */
export interface LiveCall {
  liveRun: LiveRun;
  callIndex: number;
  call: Call;
  /** A delay is null without a prediction or an estimate, and negative when early. */
  arrivalDelaySeconds: number | null;
  departureDelaySeconds: number | null;
  /** Both times are predicted where there is a prediction, else scheduled. */
  arrivalMs: number;
  departureMs: number;
  isSkipped: boolean;
  isArrivalObserved: boolean;
  /** The arrival was observed, or its time has passed and the run is not held before it. */
  isReached: boolean;
  /** The departure time has passed, and the run is not held at this call or an earlier one. */
  hasDeparted: boolean;
}

/** A held run is not on time once trip updates have dropped it, or once it is 5 minutes overdue. */
function isVoidedByHold(
  prediction: CallPrediction,
  { run, heldCallIndex, nowMs }: LiveRun,
): boolean {
  const overdueSeconds = (nowMs - getScheduledDepartureMs(run, heldCallIndex)) / SECOND_MS;
  const isOnTime = !isDelayed(prediction.departureDelaySeconds);
  return isOnTime && (!prediction.isListed || isDelayed(overdueSeconds));
}

/** Finds the call's prediction, unless another feed has made it void. */
function findValidPrediction(liveRun: LiveRun, callIndex: number): CallPrediction | undefined {
  const prediction = liveRun.prediction?.calls[callIndex];
  if (!prediction) {
    return undefined;
  }
  const isVoid = liveRun.isCancelled
    ? !prediction.isArrivalObserved
    : callIndex === liveRun.heldCallIndex && isVoidedByHold(prediction, liveRun);
  return isVoid ? undefined : prediction;
}

export function resolveLiveCall(liveRun: LiveRun, callIndex: number): LiveCall {
  const { run, nowMs, isCancelled, estimatedDelaySeconds, heldCallIndex } = liveRun;
  const call = getCall(run, callIndex);
  const prediction = findValidPrediction(liveRun, callIndex);
  const isSkippedInFeeds =
    prediction?.isSkipped === true ||
    liveRun.cancellation?.skippedStopIds.includes(getStopId(run, call)) === true;
  const isArrivalObserved = prediction?.isArrivalObserved === true && !isSkippedInFeeds;
  const arrivalDelaySeconds = prediction?.arrivalDelaySeconds ?? estimatedDelaySeconds;
  const departureDelaySeconds = prediction?.departureDelaySeconds ?? estimatedDelaySeconds;
  const arrivalMs = getScheduledArrivalMs(run, callIndex) + (arrivalDelaySeconds ?? 0) * SECOND_MS;
  const departureMs =
    getScheduledDepartureMs(run, callIndex) + (departureDelaySeconds ?? 0) * SECOND_MS;

  return {
    liveRun,
    callIndex,
    call,
    arrivalDelaySeconds,
    departureDelaySeconds,
    arrivalMs,
    departureMs,
    isSkipped: isSkippedInFeeds && !isCancelled,
    isArrivalObserved,
    isReached: isArrivalObserved || (nowMs >= arrivalMs && callIndex <= heldCallIndex),
    hasDeparted: nowMs >= departureMs && callIndex < heldCallIndex,
  };
}

/** Equals `departureMs`, except that a run held past that time leaves now at the earliest. */
export function getEarliestDepartureMs({ liveRun, departureMs, hasDeparted }: LiveCall): number {
  return hasDeparted ? departureMs : Math.max(departureMs, liveRun.nowMs);
}

export function listLiveCalls(liveRun: LiveRun): LiveCall[] {
  return liveRun.run.trip.pattern.calls.map((_call, callIndex) =>
    resolveLiveCall(liveRun, callIndex),
  );
}
