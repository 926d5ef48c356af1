import { type BoardKind, HOUR_MS, MINUTE_MS, type Mode } from '@departure-tracker/domain';

import { getMaxDelayMs } from '../runs/getMaxDelayMs';
import { type LiveCall, resolveLiveCall } from '../runs/resolveLiveCall';
import { resolveLiveRun } from '../runs/resolveLiveRun';
import { listScheduledCalls } from '../timetable/scheduledCalls';
import type { TransitState } from '../transit/TransitState';

const DEPARTURE_RETENTION_MS = MINUTE_MS;
const CANCELLED_DEPARTURE_RETENTION_MS = 5 * MINUTE_MS;
const ARRIVAL_RETENTION_MS = 10 * MINUTE_MS;
/** A search for a few rows can span 7 days, so the schedule is read in batches. */
const BATCH_MS = 4 * HOUR_MS;

export interface BoardFilter {
  stationId: string;
  kind: BoardKind;
  mode?: Mode;
  /** A station that departures go on to, or that arrivals came from. */
  callsAtStationId?: string;
}

function isRowCurrent(liveCall: LiveCall, kind: BoardKind): boolean {
  const { nowMs, isCancelled } = liveCall.liveRun;
  if (kind === 'arrivals') {
    return !liveCall.isReached || nowMs < liveCall.arrivalMs + ARRIVAL_RETENTION_MS;
  }
  const retentionMs =
    isCancelled || liveCall.isSkipped ? CANCELLED_DEPARTURE_RETENTION_MS : DEPARTURE_RETENTION_MS;
  return !liveCall.hasDeparted || nowMs < liveCall.departureMs + retentionMs;
}

/** Whether a rider can travel between this call and `stationId`, in the board's direction. */
function servesStation(
  { liveRun, callIndex }: LiveCall,
  kind: BoardKind,
  stationId: string,
): boolean {
  return liveRun.run.trip.pattern.calls.some(
    (call, index) =>
      call.stationId === stationId &&
      (kind === 'departures'
        ? index > callIndex && call.canAlight
        : index < callIndex && call.canBoard) &&
      !resolveLiveCall(liveRun, index).isSkipped,
  );
}

function matchesFilter(liveCall: LiveCall, { kind, mode, callsAtStationId }: BoardFilter): boolean {
  return (
    isRowCurrent(liveCall, kind) &&
    (!mode || liveCall.liveRun.run.trip.line.mode === mode) &&
    (!callsAtStationId || servesStation(liveCall, kind, callsAtStationId))
  );
}

/** A bus on a short loop can call at a station twice in one minute, which would give equal rows. */
function repeatsCall({ liveRun, call }: LiveCall, previous: LiveCall | undefined): boolean {
  return (
    liveRun.run === previous?.liveRun.run &&
    call.departureOffsetSeconds === previous.call.departureOffsetSeconds
  );
}

/** Lists, in scheduled order, the first `limit` current calls up to `windowMs` from now. */
export function listBoardCalls(
  filter: BoardFilter,
  { windowMs, limit }: { windowMs: number; limit: number },
  state: TransitState,
): LiveCall[] {
  const startMs = state.nowMs - ARRIVAL_RETENTION_MS - getMaxDelayMs(state);
  const endMs = state.nowMs + windowMs;
  const boardCalls: LiveCall[] = [];
  for (let fromMs = startMs; fromMs <= endMs; fromMs += BATCH_MS) {
    const batch = listScheduledCalls(state.schedule, filter.stationId, filter.kind, {
      fromMs,
      toMs: Math.min(fromMs + BATCH_MS - 1, endMs),
    });
    for (const { run, callIndex } of batch) {
      const liveCall = resolveLiveCall(resolveLiveRun(run, state), callIndex);
      if (matchesFilter(liveCall, filter) && !repeatsCall(liveCall, boardCalls.at(-1))) {
        boardCalls.push(liveCall);
      }
      if (boardCalls.length === limit) {
        return boardCalls;
      }
    }
  }
  return boardCalls;
}
