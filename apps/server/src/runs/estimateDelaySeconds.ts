import { SECOND_MS } from '@departure-tracker/domain';

import type { RealtimeSnapshot } from '../realtime/RealtimeSnapshot';
import type { ScheduledRun } from '../timetable/Schedule';
import {
  getCall,
  getLastCallIndex,
  getScheduledArrivalMs,
  getScheduledDepartureMs,
} from '../timetable/scheduledCalls';
import { isRunCancelled } from './isRunCancelled';

function hasPredictedTime(run: ScheduledRun, snapshot: RealtimeSnapshot): boolean {
  const prediction = snapshot.predictionsByRunKey.get(run.key);
  return prediction?.calls.some((call) => call.arrivalDelaySeconds !== null) ?? false;
}

/**
 * Estimates the delay of a run that has no prediction: it cannot leave before its vehicle arrives
 * from the previous run, whose own delay can be an estimate too. Returns null when the run has a
 * prediction, or when the layover absorbs the inbound delay.
 */
export function estimateDelaySeconds(run: ScheduledRun, snapshot: RealtimeSnapshot): number | null {
  const { previousRun } = run;
  if (!previousRun || hasPredictedTime(run, snapshot)) {
    return null;
  }
  const inboundIndex = getLastCallIndex(previousRun);
  const layoverMs =
    getScheduledDepartureMs(run, 0) - getScheduledArrivalMs(previousRun, inboundIndex);
  // Runs that overlap are not one vehicle, although some timetables give them one block_id.
  if (layoverMs < 0 || getCall(previousRun, inboundIndex).stationId !== getCall(run, 0).stationId) {
    return null;
  }
  const inboundDelaySeconds =
    snapshot.predictionsByRunKey.get(previousRun.key)?.calls[inboundIndex]?.arrivalDelaySeconds ??
    estimateDelaySeconds(previousRun, snapshot);
  if (inboundDelaySeconds === null || isRunCancelled(previousRun, snapshot)) {
    return null;
  }
  const delaySeconds = inboundDelaySeconds - layoverMs / SECOND_MS;
  return delaySeconds > 0 ? delaySeconds : null;
}
