import { MINUTE_MS, SECOND_MS } from '@departure-tracker/domain';

import type { Call } from '../timetable/Timetable';
import { isDelayed } from './isDelayed';
import type { CallReport, DelayReport } from './listCallReports';
import type { CallPrediction } from './RealtimeSnapshot';

/** A prediction counts as an arrival only if it was seen this recently, at most this far ahead. */
const OBSERVATION_WINDOW_MS = 2 * MINUTE_MS;

export const NO_PREDICTION: CallPrediction = {
  arrivalDelaySeconds: null,
  departureDelaySeconds: null,
  isSkipped: false,
  isArrivalObserved: false,
  isListed: false,
};

const SKIPPED_CALL: CallPrediction = { ...NO_PREDICTION, isSkipped: true, isListed: true };

export interface ResponseTimes {
  nowMs: number;
  timestampMs: number;
  /** The timestamp of the preceding response, in which every listed prediction was last seen. */
  previousTimestampMs: number;
}

interface CallContext {
  call: Call;
  runStartMs: number;
  times: ResponseTimes;
  /** The run should have started, but the response reports none of its calls. */
  isRunMissing: boolean;
}

/** Combines what is known about a call with a new report. Returns `previous` when it is unchanged. */
export function mergeCallPrediction(
  previous: CallPrediction,
  report: CallReport,
  context: CallContext,
): CallPrediction {
  switch (report.kind) {
    case 'stopDelay':
    case 'tripDelay':
      return mergeDelay(previous, report, context);
    case 'skipped':
      return SKIPPED_CALL;
    case 'noData':
      return previous.isArrivalObserved ? mergeAbsence(previous, context) : NO_PREDICTION;
    case 'absent':
      return mergeAbsence(previous, context);
  }
}

function mergeDelay(
  previous: CallPrediction,
  { kind, arrivalDelaySeconds, departureDelaySeconds }: DelayReport,
  { call, runStartMs, times }: CallContext,
): CallPrediction {
  const arrivalMs = runStartMs + (call.arrivalOffsetSeconds + arrivalDelaySeconds) * SECOND_MS;
  const hasArrivalPassed = arrivalMs <= times.nowMs;
  if (kind === 'tripDelay' && previous.isArrivalObserved && hasArrivalPassed) {
    // The trip's present delay says nothing about a stop that it has already served.
    return previous;
  }

  const isSameArrival = previous.arrivalDelaySeconds === arrivalDelaySeconds;
  const isArrivalObserved =
    (previous.isArrivalObserved && isSameArrival) ||
    (hasArrivalPassed && isObservable(arrivalMs, times.timestampMs, times.nowMs));
  const isUnchanged =
    previous.isListed &&
    isSameArrival &&
    previous.departureDelaySeconds === departureDelaySeconds &&
    previous.isArrivalObserved === isArrivalObserved;
  if (isUnchanged) {
    return previous;
  }
  return {
    arrivalDelaySeconds,
    departureDelaySeconds,
    isSkipped: false,
    isArrivalObserved,
    isListed: true,
  };
}

/**
 * The feed drops a stop when the vehicle passes it, so its last prediction is retained. A stop that
 * is dropped well before its time has lost its prediction, and must not keep reading as on time.
 */
function mergeAbsence(
  previous: CallPrediction,
  { call, runStartMs, times, isRunMissing }: CallContext,
): CallPrediction {
  if (!previous.isListed) {
    return previous;
  }
  const arrivalMs =
    runStartMs + (call.arrivalOffsetSeconds + (previous.arrivalDelaySeconds ?? 0)) * SECOND_MS;
  const wasDue = isObservable(arrivalMs, times.previousTimestampMs, times.nowMs);
  const isArrivalObserved = previous.isArrivalObserved || (wasDue && !previous.isSkipped);
  const retained = { ...previous, isArrivalObserved, isListed: false };
  if (isRunMissing && isDelayed(previous.departureDelaySeconds)) {
    // By its scheduled times, a delayed run would have passed stops where riders still wait for it.
    return retained;
  }
  const hasPassed = isArrivalObserved || wasDue || arrivalMs <= times.timestampMs;
  if (!hasPassed) {
    return NO_PREDICTION;
  }
  // After a long dwell time, the departure can still be well ahead.
  const departureMs =
    runStartMs + (call.departureOffsetSeconds + (previous.departureDelaySeconds ?? 0)) * SECOND_MS;
  const isDepartureAhead = departureMs - times.timestampMs > OBSERVATION_WINDOW_MS;
  return isDepartureAhead ? { ...retained, departureDelaySeconds: null } : retained;
}

function isObservable(arrivalMs: number, seenAtMs: number, nowMs: number): boolean {
  return nowMs - seenAtMs <= OBSERVATION_WINDOW_MS && arrivalMs - seenAtMs <= OBSERVATION_WINDOW_MS;
}
