import { DAY_MS, SECOND_MS } from '@departure-tracker/domain';

import { memoizeByObject } from '../collections/memoizeByObject';
import { getStaleSinceMs } from '../realtime/getStaleSinceMs';
import type { RealtimeSnapshot, RunPrediction } from '../realtime/RealtimeSnapshot';
import type { Schedule } from '../timetable/Schedule';
import { listScheduledCalls } from '../timetable/scheduledCalls';
import type { TransitState } from '../transit/TransitState';

const getMaxPredictedDelayMs = memoizeByObject(
  (predictions: ReadonlyMap<string, RunPrediction>) => {
    let maxDelaySeconds = 0;
    for (const { calls } of predictions.values()) {
      for (const call of calls) {
        maxDelaySeconds = Math.max(
          maxDelaySeconds,
          call.arrivalDelaySeconds ?? 0,
          call.departureDelaySeconds ?? 0,
        );
      }
    }
    return maxDelaySeconds * SECOND_MS;
  },
);

/** The earliest scheduled departure that the hub's platform feed lists, or Infinity. */
const getFirstListedDepartureMs = memoizeByObject((schedule: Schedule) =>
  memoizeByObject((snapshot: RealtimeSnapshot) => {
    const assignments = snapshot.platformsByStationId.get(schedule.hubStationId);
    const listedAtMs = snapshot.feedStates.hubPlatforms?.timestampMs ?? snapshot.createdAtMs;
    const departures = listScheduledCalls(schedule, schedule.hubStationId, 'departures', {
      fromMs: listedAtMs - DAY_MS,
      toMs: listedAtMs + DAY_MS,
    });
    return departures.find(({ run }) => assignments?.get(run.key)?.isListed)?.timeMs ?? Infinity;
  }),
);

/**
 * Returns how far any run is behind its schedule, by prediction or by being held. A search of the
 * schedule starts this much earlier, so that it finds every late run and examines few others.
 */
export function getMaxDelayMs({ schedule, snapshot, nowMs }: TransitState): number {
  const canHoldRuns = getStaleSinceMs(snapshot, 'hubPlatforms', nowMs) === null;
  const maxHoldMs = canHoldRuns ? nowMs - getFirstListedDepartureMs(schedule)(snapshot) : 0;
  return Math.max(getMaxPredictedDelayMs(snapshot.predictionsByRunKey), maxHoldMs);
}
