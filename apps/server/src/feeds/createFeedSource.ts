import { downloadTimetable } from '../timetable/downloadTimetable';
import type { FeedSource } from './FeedSource';
import {
  createGtfsRealtimeFeeds,
  type GtfsRealtimeUrls,
} from './gtfs-realtime/createGtfsRealtimeFeeds';
import { createMetrolinxFeeds } from './metrolinx/createMetrolinxFeeds';
import type { MetrolinxOptions } from './metrolinx/MetrolinxClient';

interface FeedSourceOptions {
  /** A URL or a file path. */
  gtfsUrl: string;
  /** Takes precedence over `gtfsRealtimeUrls`. */
  metrolinx?: MetrolinxOptions;
  gtfsRealtimeUrls: GtfsRealtimeUrls;
}

export function createFeedSource({
  gtfsUrl,
  metrolinx,
  gtfsRealtimeUrls,
}: FeedSourceOptions): FeedSource {
  return {
    fetchTimetable: (validators, signal) => downloadTimetable(gtfsUrl, validators, signal),
    realtimeFeeds: metrolinx
      ? createMetrolinxFeeds(metrolinx)
      : createGtfsRealtimeFeeds(gtfsRealtimeUrls),
  };
}
