import { applyFeedFailure } from '../../src/realtime/applyFeedFailure';
import { applyFeedUpdate } from '../../src/realtime/applyFeedUpdate';
import { createEmptySnapshot } from '../../src/realtime/createEmptySnapshot';

/**
 * Builds the response of one feed at `nowMs`. `feeds` holds a list of entities per feed name,
 * except that `stationPlatforms` is `{stationId, platforms}`.
 */
export function createFeedUpdate(feedName, feeds, nowMs) {
  const batch = { feedName, timestampMs: nowMs, droppedCount: 0 };
  const addDepartureTime = (platformUpdate) => ({ departureMs: nowMs, ...platformUpdate });
  switch (feedName) {
    case 'hubPlatforms':
      return { ...batch, entities: (feeds.hubPlatforms ?? []).map(addDepartureTime) };
    case 'stationPlatforms': {
      const { stationId = 'OA', platforms = [] } = feeds.stationPlatforms ?? {};
      return { ...batch, stationId, entities: platforms.map(addDepartureTime) };
    }
    default:
      return { ...batch, entities: feeds[feedName] ?? [] };
  }
}

/** The state after a first poll of `feeds` at `nowIso`. */
export function createState(schedule, nowIso, feeds = {}) {
  const snapshot = createEmptySnapshot(Date.parse(nowIso));
  return advanceState({ schedule, snapshot }, nowIso, feeds);
}

/** The state after a further poll of `feeds`. Trip updates are always polled, and default to none. */
export function advanceState({ schedule, snapshot }, nowIso, feeds = {}) {
  const nowMs = Date.parse(nowIso);
  return Object.keys({ tripUpdates: [], ...feeds }).reduce(
    (state, feedName) => ({
      ...state,
      snapshot: applyFeedUpdate(state, createFeedUpdate(feedName, feeds, nowMs)),
    }),
    { schedule, snapshot, nowMs },
  );
}

/** The state after a failed poll at `nowIso`. */
export function failFeed({ schedule, snapshot }, nowIso, feedName = 'tripUpdates') {
  return { schedule, snapshot: applyFeedFailure(snapshot, feedName), nowMs: Date.parse(nowIso) };
}

export function createTripUpdate(fields) {
  return { isCancelled: false, stopTimeUpdates: [], ...fields };
}

/** A trip update that delays the whole trip, or only `fromStopId` and the stops after it. */
export function createDelay({ delayMin, fromStopId, ...fields }) {
  const delaySeconds = Math.round(delayMin * 60);
  if (fromStopId === undefined) {
    return createTripUpdate({ delaySeconds, ...fields });
  }
  const stopTimeUpdates = [
    { stopId: fromStopId, scheduleRelationship: 'SCHEDULED', departure: { delaySeconds } },
  ];
  return createTripUpdate({ stopTimeUpdates, ...fields });
}

/** A trip update that cancels the trip. */
export function createCancellation(fields) {
  return createTripUpdate({ isCancelled: true, ...fields });
}

/** A trip update that skips `stopId` and predicts no time. */
export function createSkippedStop({ stopId, ...fields }) {
  return createTripUpdate({
    stopTimeUpdates: [{ stopId, scheduleRelationship: 'SKIPPED' }],
    ...fields,
  });
}

/** An open-ended warning with one selector. `start` and `end` are ISO instants. */
export function createAlert({
  lineIds = [],
  stationIds = [],
  tripIds = [],
  start = '2026-10-01T00:00:00Z',
  end = null,
  ...fields
} = {}) {
  return {
    id: 'alert-1',
    header: 'Signal problem',
    body: 'Trains are moving slowly.',
    severity: 'warning',
    activePeriods: [{ startMs: Date.parse(start), endMs: end && Date.parse(end) }],
    selectors: [{ lineIds, stationIds, trips: tripIds.map((tripId) => ({ tripId })) }],
    ...fields,
  };
}
