import type { StopTime } from '@departure-tracker/domain';

import { formatInstant } from '../time/formatInstant';
import type { LiveCall } from './resolveLiveCall';
import { getLastCallIndex, getScheduledArrivalMs, getScheduledDepartureMs } from './scheduledCalls';

export function buildStopTime(liveCall: LiveCall): StopTime {
  const { liveRun, callIndex, call } = liveCall;
  const { run, snapshot } = liveRun;
  const hasArrival = callIndex > 0;
  const hasDeparture = callIndex < getLastCallIndex(run);
  const hasPrediction = liveCall.departureDelaySeconds !== null;
  const assignment = snapshot.platformsByStationId.get(call.stationId)?.get(run.key);
  const platformChange = liveCall.hasDeparted ? null : assignment?.change;

  return {
    stationId: call.stationId,
    stopName: call.stopName,
    schedArr: hasArrival ? formatInstant(getScheduledArrivalMs(run, callIndex)) : null,
    schedDep: hasDeparture ? formatInstant(getScheduledDepartureMs(run, callIndex)) : null,
    predArr: hasArrival && hasPrediction ? formatInstant(liveCall.arrivalMs) : null,
    predDep: hasDeparture && hasPrediction ? formatInstant(liveCall.departureMs) : null,
    isEstimate: liveRun.estimatedDelaySeconds !== null,
    hasArrived: hasArrival && liveCall.isArrivalObserved,
    hasDeparted: hasDeparture && liveCall.hasDeparted,
    platform: assignment?.platform ?? call.platform,
    previousPlatform: platformChange?.previousPlatform ?? null,
    platformChangedAt: platformChange ? formatInstant(platformChange.changedAtMs) : null,
    skipped: liveCall.isSkipped,
  };
}
