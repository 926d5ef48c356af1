import type { RealtimeSnapshot } from './RealtimeSnapshot';

export function createEmptySnapshot(nowMs: number): RealtimeSnapshot {
  return {
    createdAtMs: nowMs,
    updatedAtMs: null,
    feedStates: {},
    predictionsByRunKey: new Map(),
    cancellationsByRunKey: new Map(),
    platformsByStationId: new Map(),
    vehiclesByRunKey: new Map(),
    alerts: [],
    alertRootsById: new Map(),
  };
}
