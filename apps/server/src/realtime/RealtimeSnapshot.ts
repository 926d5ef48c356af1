import type { AlertUpdate, FeedName, VehicleUpdate } from '../feeds/FeedUpdate';

interface FeedState {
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
  /** Whether the latest response gave these values. Otherwise they are retained. */
  isListed: boolean;
}

/** What trip updates have said about a run, including calls that have since left the feed. */
export interface RunPrediction {
  isCancelled: boolean;
  vehicleId: string | null;
  /** One entry per call of the run's pattern. */
  calls: readonly CallPrediction[];
  /** Whether the latest response lists the run. */
  isListed: boolean;
  /** Identifies the scheduled stations and times to which `calls` refers. */
  runSignature: string;
  scheduledEndMs: number;
}

export interface RunCancellation {
  isCancelled: boolean;
  skippedStopIds: readonly string[];
}

export interface PlatformAssignment {
  platform: string | null;
  /** The latest assignment, also while it is withdrawn and `platform` is null. */
  lastAssignedPlatform: string | null;
  /** Null until an assigned platform is replaced by another. */
  change: { previousPlatform: string; changedAtMs: number } | null;
  /** Whether the station's latest platform response lists the run. */
  isListed: boolean;
}

interface AlertRoot {
  rootId: string;
  lastListedAtMs: number;
}

/**
 * Everything that the realtime feeds have said. Immutable; each poll produces a new one.
 * A change to this shape needs a new `SNAPSHOT_FORMAT_VERSION`.
 */
export interface RealtimeSnapshot {
  /** Reported as `staleSince` for a feed that has never answered. */
  createdAtMs: number;
  /** When a response was last applied. */
  updatedAtMs: number | null;
  feedStates: Partial<Record<FeedName, FeedState>>;
  predictionsByRunKey: ReadonlyMap<string, RunPrediction>;
  cancellationsByRunKey: ReadonlyMap<string, RunCancellation>;
  /** Indexed by station id, then by run key. */
  platformsByStationId: ReadonlyMap<string, ReadonlyMap<string, PlatformAssignment>>;
  vehiclesByRunKey: ReadonlyMap<string, VehicleUpdate & { serviceDate: string }>;
  /** Each `id` is the root of its update chain. */
  alerts: readonly AlertUpdate[];
  /** Indexed by the feed's own alert ids. Outlives them, because an update names its parent. */
  alertRootsById: ReadonlyMap<string, AlertRoot>;
}
