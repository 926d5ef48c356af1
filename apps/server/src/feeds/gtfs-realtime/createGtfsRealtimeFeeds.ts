import { SECOND_MS } from '@departure-tracker/domain';

import type { RealtimeFeed } from '../FeedSource';
import { fetchFeedBody } from '../fetchFeedBody';
import { decodeFeedMessage } from './decodeFeedMessage';
import { type GtfsRealtimeFeedName, parseFeedMessage } from './parseFeedMessage';

export type GtfsRealtimeUrls = Partial<Record<GtfsRealtimeFeedName, string>>;

const FEEDS = [
  { name: 'tripUpdates', pollIntervalMs: 15 * SECOND_MS },
  { name: 'vehiclePositions', pollIntervalMs: 15 * SECOND_MS },
  { name: 'alerts', pollIntervalMs: 30 * SECOND_MS },
] as const;

/** Creates a standard protobuf feed for each URL that is given. */
export function createGtfsRealtimeFeeds(urls: GtfsRealtimeUrls): RealtimeFeed[] {
  return FEEDS.flatMap(({ name, pollIntervalMs }): RealtimeFeed | [] => {
    const url = urls[name];
    if (url === undefined) {
      return [];
    }
    return {
      name,
      pollIntervalMs,
      fetchUpdate: async (request) => {
        const body = await fetchFeedBody(url, 'protobuf', request.signal);
        return parseFeedMessage(name, decodeFeedMessage(body), request);
      },
    };
  });
}
