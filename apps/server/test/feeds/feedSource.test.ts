import { createFeedSource } from '../../src/feeds/createFeedSource';
import { startLoopbackServer } from '../support/startLoopbackServer';
import { encodeFeedMessage } from './encodeFeedMessage';
import { fetchFeed } from './fetchFeed';

const PROTOBUF = encodeFeedMessage([{ tripUpdate: { trip: { tripId: '1000' }, delay: 480 } }]);
let server, responseBody;

beforeAll(async () => {
  server = await startLoopbackServer((_request, response) => response.end(responseBody));
});

afterAll(() => server.close());

function createRealtimeFeeds(options) {
  return createFeedSource({ gtfsUrl: server.url, gtfsRealtimeUrls: {}, ...options }).realtimeFeeds;
}

function fetchTripUpdates(body) {
  responseBody = body;
  const feeds = createRealtimeFeeds({ gtfsRealtimeUrls: { tripUpdates: server.url } });
  return fetchFeed(feeds, 'tripUpdates', { nowMs: 0 });
}

describe('createFeedSource', () => {
  it('has no realtime feed without a key or a URL', () => {
    expect(createRealtimeFeeds({})).toEqual([]);
  });

  it('has one feed per GTFS-Realtime URL', () => {
    const feeds = createRealtimeFeeds({ gtfsRealtimeUrls: { alerts: server.url } });

    expect(feeds).toMatchObject([{ name: 'alerts' }]);
  });

  it('prefers the Metrolinx feeds when there is a key', () => {
    const feeds = createRealtimeFeeds({
      metrolinx: { apiKey: 'key', baseUrl: server.url },
      gtfsRealtimeUrls: { alerts: server.url },
    });

    expect(feeds.map((feed) => feed.name)).toContain('hubPlatforms');
  });
});

describe('a GTFS-Realtime feed', () => {
  it('downloads and decodes protobuf', async () => {
    const { entities } = await fetchTripUpdates(PROTOBUF);

    expect(entities).toMatchObject([{ tripId: '1000', delaySeconds: 480 }]);
  });

  it('fails on a body over 2 MiB', async () => {
    const body = Buffer.alloc(2 * 1024 * 1024 + 1);

    await expect(fetchTripUpdates(body)).rejects.toThrow('exceeds the limit of 2097152 bytes');
  });

  it.each([
    ['an empty body', ''],
    ['HTML', '<html><body>Maintenance</body></html>'],
    ['truncated protobuf', PROTOBUF.subarray(0, -2)],
  ])('fails on %s', async (_description, body) => {
    await expect(fetchTripUpdates(body)).rejects.toThrow('is not a protobuf FeedMessage');
  });
});
