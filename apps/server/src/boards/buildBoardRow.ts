import type { BoardKind, BoardRow } from '@departure-tracker/domain';

import { buildRunSummary } from '../runs/buildRunSummary';
import { buildStopTime } from '../runs/buildStopTime';
import { getProgress } from '../runs/getProgress';
import { type LiveCall, resolveLiveCall } from '../runs/resolveLiveCall';

function buildDepartureRow(liveCall: LiveCall): BoardRow {
  const { run, isCancelled } = liveCall.liveRun;
  const progress = getProgress({
    isCancelled,
    hasStarted: liveCall.hasDeparted,
    isCompleted: false,
    delaySeconds: liveCall.departureDelaySeconds,
  });
  return Object.assign(buildRunSummary(run, progress), { stopTime: buildStopTime(liveCall) });
}

function buildArrivalRow(liveCall: LiveCall): BoardRow {
  const { run, isCancelled } = liveCall.liveRun;
  const firstCall = resolveLiveCall(liveCall.liveRun, 0);
  const progress = getProgress({
    isCancelled,
    hasStarted: firstCall.hasDeparted,
    isCompleted: liveCall.isReached,
    delaySeconds: liveCall.arrivalDelaySeconds,
  });
  return Object.assign(buildRunSummary(run, progress), {
    stopTime: buildStopTime(liveCall),
    originId: firstCall.call.stationId,
  });
}

/** A row takes its status and delay from its own stop. */
export function buildBoardRow(liveCall: LiveCall, kind: BoardKind): BoardRow {
  return kind === 'departures' ? buildDepartureRow(liveCall) : buildArrivalRow(liveCall);
}
