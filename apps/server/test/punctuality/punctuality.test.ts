import { addDays, parseServiceTime } from '@departure-tracker/domain';

import { seedObservedArrivals } from '../../dev/seedObservedArrivals';
import { saveObservedArrivals } from '../../src/punctuality/saveObservedArrivals';
import { createSchedule } from '../factories/createSchedule';
import { createDelay, createState } from '../factories/createSnapshot';
import { delayTrip, NO_DISRUPTION } from '../notifications/commuteFeeds';
import { COMMUTE_GTFS } from '../notifications/commuteTimetable';
import { pollAndDeliver } from '../notifications/pollAndDeliver';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';

let server;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant('05:00'), gtfs: COMMUTE_GTFS });
});

afterEach(() => server.stop());

/** Stores arrivals of train 1000 at Union, one a day, going back from 8 November. */
function saveArrivals(delaysSeconds, overrides = {}) {
  const arrivals = delaysSeconds.map((delaySeconds, index) => ({
    lineId: 'LW',
    tripNumber: '1000',
    stationId: 'UN',
    serviceDate: addDays('2026-11-08', -index),
    serviceTimeSeconds: parseServiceTime('08:30'),
    delaySeconds,
    ...overrides,
  }));
  return saveObservedArrivals(server.database, arrivals);
}

async function fetchPunctuality({ tripId = '1000', stationId = 'UN' } = {}) {
  const response = await fetch(
    `${server.url}/trips/${tripId}/punctuality?serviceDate=2026-11-09&stationId=${stationId}`,
  );
  return { status: response.status, ...(await response.json()) };
}

describe('GET /trips/:tripId/punctuality', () => {
  it('is null with 4 observations', async () => {
    await saveArrivals([0, 0, 0, 0]);

    const { punctuality } = await fetchPunctuality();

    expect(punctuality).toBeNull();
  });

  it('counts an arrival under 300 seconds late as on time', async () => {
    await saveArrivals([-60, 0, 299, 300, 900]);

    const { punctuality } = await fetchPunctuality();

    expect(punctuality).toEqual({ onTimeCount: 3, runCount: 5 });
  });

  it('covers the latest 20 runs', async () => {
    await saveArrivals([...Array(20).fill(0), 900, 900]);

    const { punctuality } = await fetchPunctuality();

    expect(punctuality).toEqual({ onTimeCount: 20, runCount: 20 });
  });

  it.each(['08:00', '09:00'])(
    'includes runs that were due at %s instead of 08:30',
    async (serviceTime) => {
      await saveArrivals([0, 0, 0, 0, 0], { serviceTimeSeconds: parseServiceTime(serviceTime) });

      const { punctuality } = await fetchPunctuality();

      expect(punctuality).toEqual({ onTimeCount: 5, runCount: 5 });
    },
  );

  it.each([
    ['a time 31 minutes earlier', { serviceTimeSeconds: parseServiceTime('07:59') }],
    ['a time 31 minutes later', { serviceTimeSeconds: parseServiceTime('09:01') }],
    ['another line', { lineId: 'LE' }],
    ['another trip number', { tripNumber: '1002' }],
    ['another station', { stationId: 'CL' }],
  ])('excludes arrivals with %s', async (_difference, overrides) => {
    await saveArrivals([0, 0, 0, 0, 0], overrides);

    const { punctuality } = await fetchPunctuality();

    expect(punctuality).toBeNull();
  });

  it.each([
    { query: { tripId: 'unknown' }, status: 404, expectedText: 'tripId "unknown"' },
    { query: { stationId: 'unknown' }, status: 404, expectedText: 'stationId "unknown"' },
    { query: { stationId: 'PIN' }, status: 400, expectedText: 'stationId "PIN"' },
  ])('answers $status for $expectedText', async ({ query, status, expectedText }) => {
    const response = await fetchPunctuality(query);

    expect(response).toEqual({ status, message: expect.stringContaining(expectedText) });
  });
});

describe('recording', () => {
  beforeEach(() => saveArrivals([0, 0, 0, 0, 0]));

  it('adds an observed arrival once, also across a restart', async () => {
    await pollAndDeliver(server, '08:38', delayTrip(8));
    await server.restart();
    await pollAndDeliver(server, '08:39', delayTrip(8));

    const { punctuality } = await fetchPunctuality();

    expect(punctuality).toEqual({ onTimeCount: 5, runCount: 6 });
  });

  it('adds no prediction', async () => {
    await pollAndDeliver(server, '08:35', delayTrip(8));

    const { punctuality } = await fetchPunctuality();

    expect(punctuality.runCount).toBe(5);
  });

  it.each([
    { isCancelled: true, skippedStopIds: [] },
    { isCancelled: false, skippedStopIds: ['UN'] },
  ])(
    'adds no arrival that trip updates predict despite the cancellation %j',
    async (cancellation) => {
      const cancellations = [{ tripNumber: '1000', ...cancellation }];
      await pollAndDeliver(server, '08:29', { ...delayTrip(0), cancellations });
      await pollAndDeliver(server, '08:30', { ...delayTrip(0), cancellations });

      const { punctuality } = await fetchPunctuality();

      expect(punctuality.runCount).toBe(5);
    },
  );

  it('withdraws an arrival that a later prediction replaces', async () => {
    await pollAndDeliver(server, '08:33', delayTrip(3));
    await pollAndDeliver(server, '08:34', delayTrip(10));

    const { punctuality } = await fetchPunctuality();

    expect(punctuality.runCount).toBe(5);
  });

  it('corrects an arrival that is observed again', async () => {
    await pollAndDeliver(server, '08:33', delayTrip(3));
    await pollAndDeliver(server, '08:40', {
      tripUpdates: [createDelay({ tripId: '1000', delayMin: 10, fromStopId: 'UN' })],
    });

    const { punctuality } = await fetchPunctuality();

    expect(punctuality).toEqual({ onTimeCount: 5, runCount: 6 });
  });

  it('adds an arrival that was observed while PostgreSQL was unreachable', async () => {
    server.databaseProxy.disconnect();
    await pollAndDeliver(server, '08:38', delayTrip(8));
    server.databaseProxy.restore();
    await pollAndDeliver(server, '10:00', NO_DISRUPTION);

    const { punctuality } = await fetchPunctuality();

    expect(punctuality.runCount).toBe(6);
  });
});

it('shows 20 runs after the development seed', async () => {
  await seedObservedArrivals(
    server.database,
    createState(await createSchedule(COMMUTE_GTFS), toInstant('05:00')),
  );

  const { punctuality } = await fetchPunctuality();

  expect(punctuality.runCount).toBe(20);
});
