import { getRunEndMs } from '../timetable/getRunEndMs';
import { findRunByKey } from '../timetable/runMatching';
import type { Schedule, ScheduledRun } from '../timetable/Schedule';
import { getRunSignature } from './getRunSignature';
import { NO_PREDICTION } from './mergeCallPrediction';
import type { RealtimeSnapshot, RunPrediction } from './RealtimeSnapshot';

/**
 * Fits a snapshot to a schedule other than the one that it was built on. Delays are relative to
 * scheduled times, so a run whose calls have changed has none until the next poll.
 */
export function alignSnapshot(snapshot: RealtimeSnapshot, schedule: Schedule): RealtimeSnapshot {
  const predictionsByRunKey = new Map<string, RunPrediction>();
  for (const [runKey, prediction] of snapshot.predictionsByRunKey) {
    const run = findRunByKey(schedule, runKey);
    if (run) {
      predictionsByRunKey.set(runKey, alignPrediction(prediction, run));
    }
  }
  const platformsByStationId = new Map(
    [...snapshot.platformsByStationId].filter(([stationId]) => schedule.findStation(stationId)),
  );
  return { ...snapshot, predictionsByRunKey, platformsByStationId };
}

function alignPrediction(prediction: RunPrediction, run: ScheduledRun): RunPrediction {
  const runSignature = getRunSignature(run);
  if (runSignature === prediction.runSignature) {
    return prediction;
  }
  const calls = run.trip.pattern.calls.map(() => NO_PREDICTION);
  return { ...prediction, calls, runSignature, scheduledEndMs: getRunEndMs(run) };
}
