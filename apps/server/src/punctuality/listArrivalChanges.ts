import type { RealtimeSnapshot, RunPrediction } from '../realtime/RealtimeSnapshot';
import { findRunByKey } from '../timetable/runMatching';
import type { ScheduledRun } from '../timetable/Schedule';
import type { TransitState } from '../transit/TransitState';
import { createScheduledArrival } from './createScheduledArrival';
import type { ObservedArrival } from './PunctualityTables';

/** Lists the arrivals that were observed, corrected or withdrawn since `previousSnapshot`. */
export function listArrivalChanges(
  { schedule, snapshot }: TransitState,
  previousSnapshot: RealtimeSnapshot | undefined,
): ObservedArrival[] {
  return [...snapshot.predictionsByRunKey].flatMap(([runKey, prediction]) => {
    const previousPrediction = previousSnapshot?.predictionsByRunKey.get(runKey);
    const changedRun = prediction !== previousPrediction && findRunByKey(schedule, runKey);
    return changedRun ? listRunChanges(changedRun, prediction, previousPrediction) : [];
  });
}

function listRunChanges(
  run: ScheduledRun,
  prediction: RunPrediction,
  previousPrediction: RunPrediction | undefined,
): ObservedArrival[] {
  return run.trip.pattern.calls.flatMap((call, callIndex) => {
    const delaySeconds = getObservedDelaySeconds(prediction, callIndex);
    const hasChanged = delaySeconds !== getObservedDelaySeconds(previousPrediction, callIndex);
    return call.canAlight && hasChanged
      ? { ...createScheduledArrival(run, call), delaySeconds }
      : [];
  });
}

function getObservedDelaySeconds(
  prediction: RunPrediction | undefined,
  callIndex: number,
): number | null {
  const callPrediction = prediction?.calls[callIndex];
  return callPrediction?.isArrivalObserved ? callPrediction.arrivalDelaySeconds : null;
}
