import { DAY_MS } from '@departure-tracker/domain';

import type { AlertUpdate } from '../feeds/FeedUpdate';
import type { TransitState } from '../transit/TransitState';
import type { SnapshotChange } from './SnapshotChange';

/** How long after an alert leaves the feed an update can still name it as its parent. */
const ALERT_ROOT_RETENTION_MS = 7 * DAY_MS;

/**
 * Gives each alert the id of the root of its update chain, so that an update is not a new alert.
 * An unknown parent is the root. Of several alerts in one chain, the last is kept.
 */
export function mergeAlerts(
  { snapshot, nowMs }: TransitState,
  alertUpdates: readonly AlertUpdate[],
): SnapshotChange {
  const alertRootsById = new Map(snapshot.alertRootsById);
  const alertsByRootId = new Map<string, AlertUpdate>();

  for (const alert of alertUpdates) {
    const parentId = alert.parentId ?? alert.id;
    const knownRoot = alertRootsById.get(alert.id) ?? alertRootsById.get(parentId);
    const rootId = knownRoot?.rootId ?? parentId;
    alertRootsById.set(alert.id, { rootId, lastListedAtMs: nowMs });
    alertsByRootId.set(rootId, { ...alert, id: rootId });
  }

  for (const [alertId, { lastListedAtMs }] of alertRootsById) {
    if (nowMs - lastListedAtMs > ALERT_ROOT_RETENTION_MS) {
      alertRootsById.delete(alertId);
    }
  }
  return { alerts: [...alertsByRootId.values()], alertRootsById, unmatchedCount: 0 };
}
