import { SECOND_MS } from '@departure-tracker/domain';

import type { StopTimeUpdate, TripUpdate } from '../../src/feeds/FeedUpdate';
import type { SimulatedRun } from './listSimulatedRuns';
import type { Simulation } from './Simulation';

export function simulateTripUpdates({ simulatedRuns, nowMs }: Simulation): TripUpdate[] {
  return simulatedRuns
    .filter(({ listedFromMs }) => listedFromMs <= nowMs)
    .map((simulatedRun) => ({
      tripId: simulatedRun.run.trip.id,
      serviceDate: simulatedRun.run.serviceDate,
      isCancelled: simulatedRun.behaviour.isCancelled,
      stopTimeUpdates: listRemainingStops(simulatedRun, nowMs),
    }));
}

/** Like the real feed, this drops passed stops and gives departures only. */
function listRemainingStops(
  { run, delayMs, behaviour }: SimulatedRun,
  nowMs: number,
): StopTimeUpdate[] {
  const { patternStops, calls } = run.trip.pattern;
  const skippedCall = calls.find(
    (call, callIndex) => callIndex === behaviour.skippedCallIndex && call.canBoard,
  );
  return patternStops.flatMap(({ stopSequence, departureOffsetSeconds }, stopIndex) => {
    const timeMs = run.startMs + departureOffsetSeconds * SECOND_MS + delayMs;
    const scheduleRelationship =
      stopIndex === skippedCall?.patternStopIndex ? 'SKIPPED' : 'SCHEDULED';
    return timeMs > nowMs ? { stopSequence, scheduleRelationship, departure: { timeMs } } : [];
  });
}
