import { createFeedSource } from '../../src/feeds/createFeedSource';
import { decodeFeedMessage } from '../../src/feeds/gtfs-realtime/decodeFeedMessage';
import { parseFeedMessage } from '../../src/feeds/gtfs-realtime/parseFeedMessage';
import { applyFeedUpdate } from '../../src/realtime/applyFeedUpdate';
import { createEmptySnapshot } from '../../src/realtime/createEmptySnapshot';
import { regionConfigSchema } from '../../src/region/RegionConfig';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { requestJson } from '../support/requestJson';
import { startLoopbackServer } from '../support/startLoopbackServer';
import { startTestServer } from '../support/startTestServer';
import { readFeedFile } from './readFeedFile';

const REGION = regionConfigSchema.parse({ name: 'Caltrain', hubStopId: 'san_francisco' });

let schedule;

beforeAll(async () => {
  schedule = buildSchedule([await parseTimetable(readFeedFile('caltrain/ct.zip'), REGION)]);
});

/** Applies a capture at the time in its header. */
function applyCapture(feedName, fileName) {
  const message = decodeFeedMessage(readFeedFile(`caltrain/${fileName}`));
  const nowMs = message.header.timestamp * 1000;
  const state = { schedule, snapshot: createEmptySnapshot(nowMs), nowMs };
  return applyFeedUpdate(state, parseFeedMessage(feedName, message, state));
}

describe("Caltrain's GTFS-Realtime feeds", () => {
  it('match 19 of 19 trip updates to a run', () => {
    const snapshot = applyCapture('tripUpdates', 'ct-trip-updates.pb');

    expect(snapshot.predictionsByRunKey.size).toBe(19);
    expect(snapshot.feedStates.tripUpdates.droppedCount).toBe(0);
  });

  it('predict the last arrival of every listed run', () => {
    const { predictionsByRunKey } = applyCapture('tripUpdates', 'ct-trip-updates.pb');

    const delays = [...predictionsByRunKey.values()].map(
      ({ calls }) => calls.at(-1).arrivalDelaySeconds,
    );
    expect(delays).not.toContain(null);
  });

  it('match 14 of 14 vehicles to a run', () => {
    const snapshot = applyCapture('vehiclePositions', 'ct-vehicle-positions.pb');

    expect(snapshot.vehiclesByRunKey.size).toBe(14);
    expect(snapshot.feedStates.vehiclePositions.droppedCount).toBe(0);
  });
});

describe('the server, with the Caltrain feeds over HTTP', () => {
  let upstream;
  let server;

  beforeAll(async () => {
    upstream = await startLoopbackServer((request, response) =>
      response.end(readFeedFile(`caltrain${request.url}`)),
    );
    const feedSource = createFeedSource({
      gtfsUrl: `${upstream.url}/ct.zip`,
      gtfsRealtimeUrls: { tripUpdates: `${upstream.url}/ct-trip-updates.pb` },
    });
    const now = '2023-11-07T17:05:34-08:00';
    server = await startTestServer({ now, gtfs: { trips: [] }, region: REGION, feedSource });
  });

  afterAll(() => Promise.all([server.stop(), upstream.close()]));

  it('lists train 710, scheduled for 17:04, as leaving San Francisco at 17:05:19', async () => {
    const { body } = await requestJson(`${server.url}/stations/san_francisco/departures`);

    expect(body.boardRows[0]).toMatchObject({
      tripNumber: '710',
      stopTime: { schedDep: '2023-11-08T01:04:00.000Z', predDep: '2023-11-08T01:05:19.000Z' },
    });
  });
});
