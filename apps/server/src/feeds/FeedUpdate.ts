import type { Alert, CalendarDate } from '@departure-tracker/domain';

/** Names a run as GTFS-Realtime does. Without `serviceDate`, the nearest run in time is meant. */
export interface TripDescriptor {
  tripId: string;
  serviceDate?: CalendarDate;
}

/** `timeMs` takes precedence when both fields are set. */
export interface StopTimeEvent {
  timeMs?: number;
  delaySeconds?: number;
}

export interface StopTimeUpdate {
  stopId?: string;
  stopSequence?: number;
  scheduleRelationship: 'SCHEDULED' | 'SKIPPED' | 'NO_DATA';
  arrival?: StopTimeEvent;
  departure?: StopTimeEvent;
}

export interface TripUpdate extends TripDescriptor {
  isCancelled: boolean;
  vehicleId?: string;
  /** Applies to the stops before the first stop time update. */
  delaySeconds?: number;
  stopTimeUpdates: StopTimeUpdate[];
}

export interface VehicleUpdate extends TripDescriptor {
  vehicleId?: string;
  lat: number;
  lon: number;
  bearing?: number;
  updatedAtMs: number;
}

export interface PlatformUpdate {
  tripNumber: string;
  /** Selects the service date, because trip numbers repeat daily. */
  departureMs: number;
  /** Null while the run is listed without an assignment. */
  platform: string | null;
}

export interface CancellationUpdate {
  tripNumber: string;
  isCancelled: boolean;
  skippedStopIds: string[];
}

/** Matches when every non-empty list matches. With only empty lists it matches the network. */
export interface AlertSelector {
  lineIds: string[];
  stationIds: string[];
  trips: TripDescriptor[];
}

export interface AlertUpdate extends Pick<Alert, 'id' | 'header' | 'body' | 'severity'> {
  /** The id of the alert that this one replaces. In one batch, a parent precedes its updates. */
  parentId?: string;
  /** At least one. */
  activePeriods: { startMs: number; endMs: number | null }[];
  /** At least one. The alert applies where any selector matches. */
  selectors: AlertSelector[];
}

export interface FeedBatch<Entity> {
  /** The feed's own timestamp. */
  timestampMs: number;
  entities: Entity[];
  /** Entities that failed validation. */
  droppedCount: number;
}

/** One complete response of one feed, in the form that every source shares. */
export type FeedUpdate =
  | ({ feedName: 'tripUpdates' } & FeedBatch<TripUpdate>)
  | ({ feedName: 'vehiclePositions' } & FeedBatch<VehicleUpdate>)
  | ({ feedName: 'hubPlatforms' } & FeedBatch<PlatformUpdate>)
  | ({ feedName: 'stationPlatforms'; stationId: string } & FeedBatch<PlatformUpdate>)
  | ({ feedName: 'cancellations' } & FeedBatch<CancellationUpdate>)
  | ({ feedName: 'alerts' } & FeedBatch<AlertUpdate>);

export type FeedName = FeedUpdate['feedName'];
