import type { FeedBatch, TripUpdate } from '../feeds/FeedUpdate';
import { getRunEndMs } from '../timetable/getRunEndMs';
import { findRunByDescriptor, findRunByKey } from '../timetable/runMatching';
import type { ScheduledRun } from '../timetable/Schedule';
import type { TransitState } from '../transit/TransitState';
import { getRunSignature } from './getRunSignature';
import { isRunRetained } from './isRunRetained';
import { type CallReport, listCallReports } from './listCallReports';
import { mergeCallPrediction, NO_PREDICTION, type ResponseTimes } from './mergeCallPrediction';
import type { CallPrediction, RunPrediction } from './RealtimeSnapshot';
import type { SnapshotChange } from './SnapshotChange';

/** A larger deviation from the timetable means a wrong date or unit. */
const MAX_DELAY_SECONDS = 12 * 3600;

export function mergeTripUpdates(
  { schedule, snapshot, nowMs }: TransitState,
  { entities, timestampMs }: FeedBatch<TripUpdate>,
): SnapshotChange {
  const previousTimestampMs = snapshot.feedStates.tripUpdates?.timestampMs ?? timestampMs;
  const times = { nowMs, timestampMs, previousTimestampMs };
  const predictionsByRunKey = new Map<string, RunPrediction>();

  for (const tripUpdate of entities) {
    const run = findRunByDescriptor(schedule, tripUpdate, timestampMs);
    const prediction =
      run && mergeListedRun(run, snapshot.predictionsByRunKey.get(run.key), tripUpdate, times);
    if (prediction) {
      predictionsByRunKey.set(run.key, prediction);
    }
  }
  const unmatchedCount = entities.length - predictionsByRunKey.size;

  for (const [runKey, previous] of snapshot.predictionsByRunKey) {
    if (!predictionsByRunKey.has(runKey) && isRunRetained(previous.scheduledEndMs, nowMs)) {
      const droppedRun = previous.isListed ? findRunByKey(schedule, runKey) : undefined;
      const prediction = droppedRun ? mergeDroppedRun(droppedRun, previous, times) : previous;
      predictionsByRunKey.set(runKey, prediction);
    }
  }
  return { predictionsByRunKey, unmatchedCount };
}

/** Returns `previous` when nothing changed, and undefined when the update is implausible. */
function mergeListedRun(
  run: ScheduledRun,
  previous: RunPrediction | undefined,
  tripUpdate: TripUpdate,
  times: ResponseTimes,
): RunPrediction | undefined {
  const reports = listCallReports(run, tripUpdate);
  if (reports.some(isImplausible)) {
    return undefined;
  }
  const { isCancelled } = tripUpdate;
  const vehicleId = tripUpdate.vehicleId ?? previous?.vehicleId ?? null;
  const calls = mergeCalls(run, previous, reports, times);
  const isUnchanged =
    previous?.isListed &&
    previous.isCancelled === isCancelled &&
    previous.vehicleId === vehicleId &&
    calls.every((call, callIndex) => call === previous.calls[callIndex]);
  if (isUnchanged) {
    return previous;
  }
  return {
    isCancelled,
    vehicleId,
    calls,
    isListed: true,
    runSignature: previous?.runSignature ?? getRunSignature(run),
    scheduledEndMs: getRunEndMs(run),
  };
}

/**
 * Feeds omit most upcoming runs but list those under way. A cancellation that disappears before
 * the run's start is therefore reversed; after it, only a new listing reverses it.
 */
function mergeDroppedRun(
  run: ScheduledRun,
  previous: RunPrediction,
  times: ResponseTimes,
): RunPrediction {
  return {
    ...previous,
    isCancelled: previous.isCancelled && run.startMs < times.timestampMs,
    calls: mergeCalls(run, previous, [], times),
    isListed: false,
  };
}

function mergeCalls(
  run: ScheduledRun,
  previous: RunPrediction | undefined,
  reports: readonly CallReport[],
  times: ResponseTimes,
): CallPrediction[] {
  const isRunMissing =
    run.startMs < times.timestampMs && reports.every(({ kind }) => kind === 'absent');
  return run.trip.pattern.calls.map((call, callIndex) =>
    mergeCallPrediction(
      previous?.calls[callIndex] ?? NO_PREDICTION,
      reports[callIndex] ?? { kind: 'absent' },
      { call, runStartMs: run.startMs, times, isRunMissing },
    ),
  );
}

function isImplausible(report: CallReport): boolean {
  return (
    'arrivalDelaySeconds' in report &&
    (Math.abs(report.arrivalDelaySeconds) > MAX_DELAY_SECONDS ||
      Math.abs(report.departureDelaySeconds) > MAX_DELAY_SECONDS)
  );
}
