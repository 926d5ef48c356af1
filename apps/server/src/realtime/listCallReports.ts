import { SECOND_MS } from '@departure-tracker/domain';

import type { StopTimeEvent, StopTimeUpdate, TripUpdate } from '../feeds/FeedUpdate';
import type { ScheduledRun } from '../timetable/Schedule';
import type { PatternStop } from '../timetable/Timetable';

export interface DelayReport {
  /** `tripDelay` derives from the delay of the whole trip, `stopDelay` from a stop time update. */
  kind: 'stopDelay' | 'tripDelay';
  arrivalDelaySeconds: number;
  departureDelaySeconds: number;
}

/** What one trip update says about one call. A passed stop is usually `absent`. */
export type CallReport = DelayReport | { kind: 'skipped' | 'noData' | 'absent' };

/**
 * Returns one report per call of `run`. A delay carries forward to later stops without an update,
 * through skipped stops, until NO_DATA.
 */
export function listCallReports(run: ScheduledRun, tripUpdate: TripUpdate): CallReport[] {
  const { patternStops, calls } = run.trip.pattern;
  if (tripUpdate.isCancelled) {
    return calls.map(() => ({ kind: 'noData' }));
  }

  const updatesByStopIndex = new Map(
    tripUpdate.stopTimeUpdates.map((update) => [findStopIndex(patternStops, update), update]),
  );
  let carriedReport: CallReport =
    tripUpdate.delaySeconds === undefined
      ? { kind: 'absent' }
      : createUniformReport('tripDelay', tripUpdate.delaySeconds);

  const stopReports = patternStops.map((patternStop, stopIndex): CallReport => {
    const update = updatesByStopIndex.get(stopIndex);
    if (update?.scheduleRelationship === 'SKIPPED') {
      return { kind: 'skipped' };
    }
    if (update?.scheduleRelationship === 'NO_DATA') {
      carriedReport = { kind: 'noData' };
      return carriedReport;
    }
    const ownReport = update && findStopDelay(update, patternStop, run.startMs);
    if (ownReport) {
      carriedReport = createUniformReport('stopDelay', ownReport.departureDelaySeconds);
    }
    return ownReport ?? carriedReport;
  });
  return calls.map((call) => stopReports[call.patternStopIndex] ?? { kind: 'absent' });
}

/** Returns -1 for an unknown stop, and for a stop id that a loop visits twice. */
function findStopIndex(patternStops: readonly PatternStop[], update: StopTimeUpdate): number {
  if (update.stopSequence !== undefined) {
    return patternStops.findIndex(({ stopSequence }) => stopSequence === update.stopSequence);
  }
  const hasStopId = ({ stopId }: PatternStop): boolean => stopId === update.stopId;
  const stopIndex = patternStops.findIndex(hasStopId);
  return stopIndex === patternStops.findLastIndex(hasStopId) ? stopIndex : -1;
}

/** Where only one of the two events is given, the other has the same delay. */
function findStopDelay(
  { arrival, departure }: StopTimeUpdate,
  { arrivalOffsetSeconds, departureOffsetSeconds }: PatternStop,
  runStartMs: number,
): DelayReport | undefined {
  const departureDelaySeconds = findDelaySeconds(departure, runStartMs, departureOffsetSeconds);
  const arrivalDelaySeconds =
    findDelaySeconds(arrival, runStartMs, arrivalOffsetSeconds) ?? departureDelaySeconds;
  if (arrivalDelaySeconds === undefined) {
    return undefined;
  }
  return {
    kind: 'stopDelay',
    arrivalDelaySeconds,
    departureDelaySeconds: departureDelaySeconds ?? arrivalDelaySeconds,
  };
}

function findDelaySeconds(
  event: StopTimeEvent | undefined,
  runStartMs: number,
  offsetSeconds: number,
): number | undefined {
  return event?.timeMs === undefined
    ? event?.delaySeconds
    : Math.round((event.timeMs - runStartMs) / SECOND_MS) - offsetSeconds;
}

function createUniformReport(kind: DelayReport['kind'], delaySeconds: number): DelayReport {
  return { kind, arrivalDelaySeconds: delaySeconds, departureDelaySeconds: delaySeconds };
}
