import {
  type BoardKind,
  type BoardQuery,
  type BoardResponse,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@departure-tracker/domain';

import { listAlerts } from '../alerts/listAlerts';
import { buildLiveResponse } from '../transit/buildLiveResponse';
import { getStationId } from '../transit/getStationId';
import type { TransitState } from '../transit/TransitState';
import { buildBoardRow } from './buildBoardRow';
import { type BoardFilter, listBoardCalls } from './listBoardCalls';

const DEFAULT_WINDOW_MS = 2 * HOUR_MS;
const MAX_LOOK_AHEAD_MS = 7 * DAY_MS;

function getWindowMs({ windowMin, limit }: BoardQuery): number {
  if (windowMin !== undefined) {
    return windowMin * MINUTE_MS;
  }
  return limit === undefined ? DEFAULT_WINDOW_MS : MAX_LOOK_AHEAD_MS;
}

export function buildBoardResponse(
  stopId: string,
  kind: BoardKind,
  query: BoardQuery,
  state: TransitState,
): BoardResponse {
  const { schedule, snapshot, nowMs } = state;
  const { mode, callsAt, limit = Infinity } = query;
  const stationId = getStationId(schedule, 'stationId', stopId);
  const callsAtStationId = callsAt && getStationId(schedule, 'callsAt', callsAt);
  const filter: BoardFilter = { stationId, kind, mode, callsAtStationId };

  const boardCalls = listBoardCalls(filter, { windowMs: getWindowMs(query), limit }, state);
  const [nextCall] =
    boardCalls.length === 0
      ? listBoardCalls(filter, { windowMs: MAX_LOOK_AHEAD_MS, limit: 1 }, state)
      : [];

  const shownCalls = nextCall ? [nextCall] : boardCalls;
  const runs = shownCalls.map(({ liveRun }) => liveRun.run);
  const alerts = listAlerts(snapshot, [{ stationIds: [stationId], runs, isBoard: true }], {
    fromMs: nowMs,
    toMs: Math.max(nowMs, shownCalls.at(-1)?.departureMs ?? nowMs),
  });

  return buildLiveResponse(state, {
    boardRows: boardCalls.map((liveCall) => buildBoardRow(liveCall, kind)),
    nextBoardRow: nextCall ? buildBoardRow(nextCall, kind) : null,
    alerts,
  });
}
