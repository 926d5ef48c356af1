import type { AlertUpdate, FeedName, VehicleUpdate } from '../feeds/FeedUpdate';

export interface FeedState {
  /** The feed's timestamp in its last good response. */
  timestampMs: number;
  hasLastPollFailed: boolean;
  /** Entities of the last good response that were invalid or matched no run. */
  droppedCount: number;
}

export interface CallPrediction {
  /** Both delays are null where the feed gives no time for the call. */
  arrivalDelaySeconds: number | null;
  departureDelaySeconds: number | null;
  isSkipped: boolean;
  /** When true, `arrivalDelaySeconds` is the delay of the observed arrival. */
  isArrivalObserved: boolean;
}

/** What trip updates have said about a run, including calls that have since left the feed. */
export interface RunPrediction {
  isCancelled: boolean;
  vehicleId: string | null;
  /** One entry per call of the run's pattern. */
  calls: readonly CallPrediction[];
}

export interface RunCancellation {
  isCancelled: boolean;
  skippedStationIds: readonly string[];
}

export interface PlatformAssignment {
  platform: string | null;
  /** Null until an assigned platform is replaced by another. */
  change: { previousPlatform: string; changedAtMs: number } | null;
  /** Whether the station's latest platform response lists the run. */
  isListed: boolean;
}

/** Everything that the realtime feeds have said. Immutable; each poll produces a new one. */
export interface RealtimeSnapshot {
  /** Reported as `staleSince` for a feed that has never answered. */
  createdAtMs: number;
  feedStates: Partial<Record<FeedName, FeedState>>;
  predictionsByRunKey: ReadonlyMap<string, RunPrediction>;
  cancellationsByRunKey: ReadonlyMap<string, RunCancellation>;
  /** Indexed by station id, then by run key. */
  platformsByStationId: ReadonlyMap<string, ReadonlyMap<string, PlatformAssignment>>;
  vehiclesByRunKey: ReadonlyMap<string, VehicleUpdate & { serviceDate: string }>;
  /** Each `id` is the root of its update chain. */
  alerts: readonly AlertUpdate[];
}
