import type { StopTime } from '@departure-tracker/domain';

import { formatInstant } from '../time/formatInstant';
import {
  getLastCallIndex,
  getScheduledArrivalMs,
  getScheduledDepartureMs,
} from '../timetable/scheduledCalls';
import type { LiveCall } from './resolveLiveCall';

export function buildStopTime(liveCall: LiveCall): StopTime {
  const { liveRun, callIndex, call } = liveCall;
  const { run, snapshot } = liveRun;
  const hasArrival = callIndex > 0;
  const hasDeparture = callIndex < getLastCallIndex(run);
  const isArrivalPredicted = hasArrival && liveCall.arrivalDelaySeconds !== null;
  const isDeparturePredicted = hasDeparture && liveCall.departureDelaySeconds !== null;
  const assignment = snapshot.platformsByStationId.get(call.stationId)?.get(run.key);
  const platformChange = liveCall.hasDeparted ? null : assignment?.change;

  return {
    stationId: call.stationId,
    stopName: call.stopName,
    schedArr: hasArrival ? formatInstant(getScheduledArrivalMs(run, callIndex)) : null,
    schedDep: hasDeparture ? formatInstant(getScheduledDepartureMs(run, callIndex)) : null,
    predArr: isArrivalPredicted ? formatInstant(liveCall.arrivalMs) : null,
    predDep: isDeparturePredicted ? formatInstant(liveCall.departureMs) : null,
    isEstimate: liveRun.estimatedDelaySeconds !== null,
    hasArrived: hasArrival && liveCall.isArrivalObserved,
    hasDeparted: hasDeparture && liveCall.hasDeparted,
    platform: assignment?.platform ?? call.platform,
    previousPlatform: platformChange?.previousPlatform ?? null,
    platformChangedAt: platformChange ? formatInstant(platformChange.changedAtMs) : null,
    skipped: liveCall.isSkipped,
  };
}
