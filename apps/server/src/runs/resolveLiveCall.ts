import { DELAYED_THRESHOLD_MIN, SECOND_MS } from '@departure-tracker/domain';

import type { CallPrediction } from '../realtime/RealtimeSnapshot';
import {
  getCall,
  getScheduledArrivalMs,
  getScheduledDepartureMs,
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

/** Finds the call's prediction, unless another feed has made it void. */
function findValidPrediction(liveRun: LiveRun, callIndex: number): CallPrediction | undefined {
  const prediction = liveRun.prediction?.calls[callIndex];
  if (liveRun.isCancelled) {
    return prediction?.isArrivalObserved ? prediction : undefined;
  }
  // A held train can leave the trip updates. Its last delay stays, but it is no longer on time.
  const isRetainedAtHold = callIndex === liveRun.heldCallIndex && !prediction?.isListed;
  const isDelayed = (prediction?.departureDelaySeconds ?? 0) >= DELAYED_THRESHOLD_MIN * 60;
  return isRetainedAtHold && !isDelayed ? undefined : prediction;
}

export function resolveLiveCall(liveRun: LiveRun, callIndex: number): LiveCall {
  const { run, nowMs, isCancelled, estimatedDelaySeconds, heldCallIndex } = liveRun;
  const call = getCall(run, callIndex);
  const prediction = findValidPrediction(liveRun, callIndex);
  const isArrivalObserved = prediction?.isArrivalObserved ?? false;
  const arrivalDelaySeconds = prediction?.arrivalDelaySeconds ?? estimatedDelaySeconds;
  const departureDelaySeconds = prediction?.departureDelaySeconds ?? estimatedDelaySeconds;
  const arrivalMs = getScheduledArrivalMs(run, callIndex) + (arrivalDelaySeconds ?? 0) * SECOND_MS;
  const departureMs =
    getScheduledDepartureMs(run, callIndex) + (departureDelaySeconds ?? 0) * SECOND_MS;
  const isSkippedInFeeds =
    prediction?.isSkipped === true ||
    liveRun.cancellation?.skippedStationIds.includes(call.stationId) === true;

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
