import type { Schedule } from '../timetable/Schedule';
import type { FeedName, FeedUpdate } from './FeedUpdate';

/** The HTTP cache validators of a download. */
export interface CacheValidators {
  etag?: string;
  lastModified?: string;
}

export interface TimetableDownload {
  /** A GTFS zip file. */
  archive: Buffer;
  validators: CacheValidators;
}

export interface FeedRequest {
  schedule: Schedule;
  nowMs: number;
  /** Aborts on shutdown. */
  signal: AbortSignal;
}

export interface RealtimeFeed {
  name: FeedName;
  pollIntervalMs: number;
  fetchUpdate: (request: FeedRequest) => Promise<FeedUpdate>;
}

/** An operator's data. Each realtime feed is polled, and fails, independently. */
export interface FeedSource {
  /** Resolves to undefined when the timetable has not changed since `validators`. */
  fetchTimetable: (
    validators: CacheValidators,
    signal: AbortSignal,
  ) => Promise<TimetableDownload | undefined>;
  realtimeFeeds: readonly RealtimeFeed[];
}
