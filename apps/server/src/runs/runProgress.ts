import { getLastCallIndex } from '../timetable/scheduledCalls';
import { getProgress, type Progress } from './getProgress';
import { type LiveCall, resolveLiveCall } from './resolveLiveCall';
import type { LiveRun } from './resolveLiveRun';

/** Returns the first call that the run has not left, or its last call. */
export function getNextCall(liveRun: LiveRun): LiveCall {
  const lastCall = resolveLiveCall(liveRun, getLastCallIndex(liveRun.run));
  if (lastCall.isArrivalObserved) {
    return lastCall;
  }
  for (let callIndex = 0; callIndex < lastCall.callIndex; callIndex += 1) {
    const liveCall = resolveLiveCall(liveRun, callIndex);
    if (!liveCall.hasDeparted) {
      return liveCall;
    }
  }
  return lastCall;
}

/** A whole run takes its delay from its next arrival or departure. */
export function getRunProgress(nextCall: LiveCall): Progress {
  const { liveRun, callIndex } = nextCall;
  const hasStarted = callIndex > 0;
  const isLastCall = callIndex === getLastCallIndex(liveRun.run);
  const isAtCall = !hasStarted || nextCall.isReached;
  return getProgress({
    isCancelled: liveRun.isCancelled,
    hasStarted,
    isCompleted: isAtCall && isLastCall,
    delaySeconds:
      isAtCall && !isLastCall ? nextCall.departureDelaySeconds : nextCall.arrivalDelaySeconds,
  });
}
