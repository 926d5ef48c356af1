import { createFavourite } from '../factories/createFavourite';
import { createDelay } from '../factories/createSnapshot';
import { createInstallationClient } from '../installations/createInstallationClient';
import { requestJson } from '../support/requestJson';
import { startTestServer } from '../support/startTestServer';

const NOW = '2026-11-09T07:50:00-05:00';
const GTFS = {
  trips: [{ id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' }],
  endDate: '2026-11-30',
};

let server;
afterEach(() => server.stop());

const fetchHealth = () => requestJson(`${server.url}/health`);

it('reports the timetable, each feed, the database and the outbox', async () => {
  server = await startTestServer({ now: NOW, gtfs: GTFS });
  server.clock.advanceBy(30_000);

  const response = await fetchHealth();

  expect(response).toMatchObject({
    status: 200,
    body: {
      status: 'ok',
      timetable: { version: expect.any(String), lastServiceDate: '2026-11-30' },
      feeds: { tripUpdates: { ageSeconds: 30, droppedCount: 0, staleSince: null } },
      database: 'reachable',
      outboxDepth: 0,
    },
  });
});

it('returns 503 until a timetable is loaded', async () => {
  const parseTimetable = () => Promise.reject(new Error('Corrupt archive'));
  server = await startTestServer({ now: NOW, gtfs: GTFS, parseTimetable });

  const response = await fetchHealth();

  expect(response).toMatchObject({ status: 503, body: { status: 'starting', timetable: null } });
});

it('counts a trip update that matches no run', async () => {
  server = await startTestServer({ now: NOW, gtfs: GTFS });
  server.feedSource.setFeeds({ tripUpdates: [createDelay({ tripId: 'unknown', delayMin: 8 })] });
  await server.pollFeeds();

  const { body } = await fetchHealth();

  expect(body.feeds.tripUpdates.droppedCount).toBe(1);
});

it('counts a push that awaits delivery', async () => {
  server = await startTestServer({ now: NOW, gtfs: GTFS, pushSenders: {} });
  await createInstallationClient(server.url).putInstallation({ favourites: [createFavourite()] });
  server.feedSource.setFeeds({ tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] });
  await server.pollFeeds();
  await server.deliverNotifications();

  const { body } = await fetchHealth();

  expect(body.outboxDepth).toBe(1);
});

it('is degraded, with status 200, while a feed fails', async () => {
  server = await startTestServer({ now: NOW, gtfs: GTFS });
  server.feedSource.setFailure('alerts');
  await server.pollFeeds();

  const response = await fetchHealth();

  expect(response).toMatchObject({
    status: 200,
    body: { status: 'degraded', feeds: { alerts: { staleSince: new Date(NOW).toISOString() } } },
  });
});

it('is degraded after the last service date', async () => {
  server = await startTestServer({ now: NOW, gtfs: GTFS });
  server.clock.setTime('2026-12-01T06:00:00-05:00');
  await server.pollFeeds();

  const { body } = await fetchHealth();

  expect(body.status).toBe('degraded');
});

it.each(['disconnect', 'hang'])(
  'is degraded, with status 200, when database connections %s',
  async (fault) => {
    server = await startTestServer({ now: NOW, gtfs: GTFS });
    server.databaseProxy[fault]();

    const response = await fetchHealth();

    expect(response).toMatchObject({
      status: 200,
      body: { status: 'degraded', database: 'unreachable', outboxDepth: null },
    });
  },
);
