import type { FeedUpdate } from '../feeds/FeedUpdate';
import type { TransitState } from '../transit/TransitState';
import { mergeAlerts } from './mergeAlerts';
import { mergeCancellations } from './mergeCancellations';
import { mergePlatforms } from './mergePlatforms';
import { mergeTripUpdates } from './mergeTripUpdates';
import { mergeVehicles } from './mergeVehicles';
import type { RealtimeSnapshot } from './RealtimeSnapshot';
import type { SnapshotChange } from './SnapshotChange';

/**
 * Returns the snapshot that follows one feed's response. The data of the other feeds keeps its
 * identity. A response older than the feed's last one returns `state.snapshot` itself.
 */
export function applyFeedUpdate(state: TransitState, update: FeedUpdate): RealtimeSnapshot {
  const { snapshot, nowMs } = state;
  // A timestamp in the future would make every later response look older.
  const timestampMs = Math.min(update.timestampMs, nowMs);
  const previousFeedState = snapshot.feedStates[update.feedName];
  if (previousFeedState && timestampMs < previousFeedState.timestampMs) {
    return snapshot;
  }

  const { unmatchedCount, ...changedFields } = mergeEntities(state, { ...update, timestampMs });
  const droppedCount = update.droppedCount + unmatchedCount;
  return {
    ...snapshot,
    ...changedFields,
    updatedAtMs: nowMs,
    feedStates: {
      ...snapshot.feedStates,
      [update.feedName]: { timestampMs, hasLastPollFailed: false, droppedCount },
    },
  };
}

function mergeEntities(state: TransitState, update: FeedUpdate): SnapshotChange {
  switch (update.feedName) {
    case 'tripUpdates':
      return mergeTripUpdates(state, update);
    case 'vehiclePositions':
      return mergeVehicles(state, update.entities);
    case 'hubPlatforms':
      return mergePlatforms(state, state.schedule.hubStationId, update.entities);
    case 'stationPlatforms':
      return mergePlatforms(state, update.stationId, update.entities);
    case 'cancellations':
      return mergeCancellations(state, update);
    case 'alerts':
      return mergeAlerts(state, update.entities);
  }
}
