import type { RealtimeSnapshot, RunPrediction } from '../realtime/RealtimeSnapshot';
import { resolveLiveCall } from '../runs/resolveLiveCall';
import { type LiveRun, resolveLiveRun } from '../runs/resolveLiveRun';
import { findRunByKey } from '../timetable/runMatching';
import type { TransitState } from '../transit/TransitState';
import { createScheduledArrival } from './createScheduledArrival';
import type { ObservedArrival } from './PunctualityTables';

/** Lists the arrivals that were observed, corrected or withdrawn since `previousSnapshot`. */
export function listArrivalChanges(
  state: TransitState,
  previousSnapshot: RealtimeSnapshot | undefined,
): ObservedArrival[] {
  return [...state.snapshot.predictionsByRunKey].flatMap(([runKey, prediction]) => {
    const previousPrediction = previousSnapshot?.predictionsByRunKey.get(runKey);
    const changedRun = prediction !== previousPrediction && findRunByKey(state.schedule, runKey);
    return changedRun ? listRunChanges(resolveLiveRun(changedRun, state), previousPrediction) : [];
  });
}

function listRunChanges(
  liveRun: LiveRun,
  previousPrediction: RunPrediction | undefined,
): ObservedArrival[] {
  const { run, prediction } = liveRun;
  return run.trip.pattern.calls.flatMap((call, callIndex) => {
    const delaySeconds = getObservedDelaySeconds(prediction, callIndex);
    if (
      !call.canAlight ||
      delaySeconds === getObservedDelaySeconds(previousPrediction, callIndex)
    ) {
      return [];
    }
    // Trip updates can keep predicting a call that the cancellations feed has removed.
    const isServed = !liveRun.isCancelled && !resolveLiveCall(liveRun, callIndex).isSkipped;
    return { ...createScheduledArrival(run, call), delaySeconds: isServed ? delaySeconds : null };
  });
}

function getObservedDelaySeconds(
  prediction: RunPrediction | undefined,
  callIndex: number,
): number | null {
  const callPrediction = prediction?.calls[callIndex];
  return callPrediction?.isArrivalObserved ? callPrediction.arrivalDelaySeconds : null;
}
