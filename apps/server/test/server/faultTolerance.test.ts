import { HOUR_MS, MINUTE_MS } from '@departure-tracker/domain';

import { createFavourite } from '../factories/createFavourite';
import { createGtfsArchive } from '../factories/createGtfsArchive';
import { createDelay } from '../factories/createSnapshot';
import { createInstallationClient } from '../installations/createInstallationClient';
import { requestJson } from '../support/requestJson';
import { startTestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

const NOW = '2026-11-09T06:45:00-05:00';
const TRIP = { id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' };
const BOARD_PATH = '/stations/OA/departures';

let server;
let phone;

beforeEach(async () => {
  server = await startTestServer({ now: NOW, gtfs: { trips: [TRIP] } });
  phone = createInstallationClient(server.url);
});
afterEach(() => server.stop());

async function reportDelay(delayMin) {
  server.feedSource.setFeeds({ tripUpdates: [createDelay({ tripId: TRIP.id, delayMin })] });
  await server.pollFeeds();
}

describe('while PostgreSQL is unreachable', () => {
  it('serves live boards', async () => {
    server.databaseProxy.disconnect();
    await reportDelay(8);

    const { body } = await requestJson(server.url + BOARD_PATH);

    expect(body).toMatchObject({ staleSince: null, boardRows: [{ delayMin: 8 }] });
  });

  it('serves journeys', async () => {
    server.databaseProxy.disconnect();

    const { body } = await requestJson(`${server.url}/journeys?originId=OA&destId=UN`);

    expect(body.journeys[0].legs).toMatchObject([{ tripId: TRIP.id }]);
  });

  it.each(['disconnect', 'hang'])(
    'answers an installation request with 503 (%s)',
    async (fault) => {
      await phone.putInstallation();
      server.databaseProxy[fault]();

      const response = await phone.putInstallation();

      expect(response).toEqual({
        status: 503,
        body: { message: 'The database is unavailable; retry later' },
      });
    },
  );

  it('logs the cause of a 503', async () => {
    server.databaseProxy.disconnect();

    await phone.putInstallation();

    expect(server.logLines).toContainEqual(
      expect.objectContaining({ msg: 'Database unavailable' }),
    );
  });
});

describe('when PostgreSQL is back', () => {
  it('accepts installation requests again', async () => {
    server.databaseProxy.disconnect();
    await phone.putInstallation();
    server.databaseProxy.restore();

    const { status } = await phone.putInstallation();

    expect(status).toBe(200);
  });

  it('resumes notifications without a new snapshot', async () => {
    await phone.putInstallation({ favourites: [createFavourite()] });
    server.databaseProxy.disconnect();
    await reportDelay(8);
    await waitUntil(() =>
      server.logLines.some(({ msg }) => msg === 'Notification evaluation failed'),
    );

    server.databaseProxy.restore();
    await waitUntil(() => server.pushSender.messages.length > 0);

    expect(server.pushSender.messages).toMatchObject([{ data: { kind: 'disruption' } }]);
  });
});

it('serves the timetable and the last snapshot after a restart while the operator is down', async () => {
  await reportDelay(8);
  server.feedSource.setFailure('timetable');
  server.feedSource.setFailure('tripUpdates');
  server.clock.advanceBy(5 * MINUTE_MS);

  await server.restart();
  const { body } = await requestJson(server.url + BOARD_PATH);

  expect(body).toMatchObject({
    staleSince: new Date(NOW).toISOString(),
    boardRows: [{ delayMin: 8 }],
  });
});

it('answers every request while the timetable is replaced', async () => {
  await reportDelay(8);
  const extendedTrip = { ...TRIP, stops: 'BU 07:45, OA 08:00, UN 08:30', headsign: 'New' };
  server.feedSource.setArchive(createGtfsArchive({ trips: [extendedTrip] }));
  server.clock.advanceBy(HOUR_MS);
  const outcomes = new Set();
  async function requestUntilReplaced() {
    while (!outcomes.has('200 New')) {
      const { status, body } = await requestJson(server.url + BOARD_PATH);
      outcomes.add(`${status} ${body.boardRows?.[0]?.headsign}`);
    }
  }
  const clients = Array.from({ length: 20 }, requestUntilReplaced);
  await waitUntil(() => outcomes.size > 0);

  await Promise.all([server.refreshTimetable(), ...clients]);

  expect([...outcomes]).toEqual(['200 Union Station GO', '200 New']);
});
