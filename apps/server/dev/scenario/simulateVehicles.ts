import { getRhumbLineBearing } from 'geolib';

import type { VehicleUpdate } from '../../src/feeds/FeedUpdate';
import type { Schedule, ScheduledRun } from '../../src/timetable/Schedule';
import {
  getCall,
  getScheduledArrivalMs,
  getScheduledDepartureMs,
} from '../../src/timetable/scheduledCalls';
import type { Simulation } from './Simulation';

type Position = Pick<VehicleUpdate, 'lat' | 'lon' | 'bearing'>;

export function simulateVehicles({ schedule, simulatedRuns, nowMs }: Simulation): VehicleUpdate[] {
  return simulatedRuns.flatMap(({ run, delayMs, behaviour }) => {
    const position = findScheduledPosition(schedule, run, nowMs - delayMs);
    return position && !behaviour.isCancelled
      ? { tripId: run.trip.id, serviceDate: run.serviceDate, updatedAtMs: nowMs, ...position }
      : [];
  });
}

/** Interpolates on a straight line between stations. Undefined unless the run is under way. */
function findScheduledPosition(
  schedule: Schedule,
  run: ScheduledRun,
  timeMs: number,
): Position | undefined {
  const nextIndex = run.trip.pattern.calls.findIndex(
    (_call, callIndex) => getScheduledArrivalMs(run, callIndex) > timeMs,
  );
  if (nextIndex < 1) {
    return undefined;
  }
  const from = schedule.findStation(getCall(run, nextIndex - 1).stationId);
  const to = schedule.findStation(getCall(run, nextIndex).stationId);
  if (!from || !to) {
    return undefined;
  }
  const departureMs = getScheduledDepartureMs(run, nextIndex - 1);
  const durationMs = getScheduledArrivalMs(run, nextIndex) - departureMs;
  const fraction = Math.max(0, (timeMs - departureMs) / durationMs);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
    bearing: Math.round(getRhumbLineBearing(from, to)),
  };
}
