import { applyFeedUpdate } from '../../src/realtime/applyFeedUpdate';
import { buildTripRun } from '../../src/runs/buildTripRun';
import { buildSchedule } from '../../src/timetable/buildSchedule';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { createSchedule, TEST_REGION } from '../factories/createSchedule';
import { createState } from '../factories/createSnapshot';
import { METROLINX_PATHS } from '../factories/metrolinxResponses';
import { useMetrolinxFeeds } from '../feeds/useMetrolinxFeeds';
import { readFeedFile } from './readFeedFile';

const PATHS_BY_FEED_NAME = {
  tripUpdates: METROLINX_PATHS.tripUpdates,
  vehiclePositions: METROLINX_PATHS.trains,
  hubPlatforms: METROLINX_PATHS.unionDepartures,
  stationPlatforms: 'Stop/NextService/CL',
  cancellations: METROLINX_PATHS.exceptions,
  alerts: METROLINX_PATHS.serviceAlerts,
};

const metrolinx = useMetrolinxFeeds();
let septemberSchedule;

beforeAll(async () => {
  const archive = readFeedFile('gtfs/GO-GTFS-20260910.zip');
  septemberSchedule = buildSchedule([await parseTimetable(archive, TEST_REGION)]);
}, 180_000);

function fetchCapture(feedName, captureName, schedule = septemberSchedule) {
  const body = readFeedFile(`metrolinx/${captureName}.json`);
  metrolinx.server.setResponse(PATHS_BY_FEED_NAME[feedName], (_request, response) =>
    response.end(body),
  );
  return metrolinx.fetchFeed(feedName, { ...schedule, stations: [schedule.findStation('CL')] });
}

describe('captured Metrolinx responses', () => {
  it.each([
    ['union-departures.2023-01', 6, 'hubPlatforms'],
    ['union-departures.2023-03-06', 7, 'hubPlatforms'],
    ['union-departures.2026-07-17', 57, 'hubPlatforms'],
    ['next-service-CL.2023-03-04', 7, 'stationPlatforms'],
    ['next-service-OS.2026-02-09', 3, 'stationPlatforms'],
    ['next-service-UN.2026-01-24', 13, 'stationPlatforms'],
    ['next-service-UN.2026-02-09', 11, 'stationPlatforms'],
    ['next-service-UN.2026-07-17', 33, 'stationPlatforms'],
    ['exceptions-all.2026-07-21', 16, 'cancellations'],
    ['exceptions-bus.2023-03-07', 8, 'cancellations'],
    ['exceptions-train.2023-03-07', 18, 'cancellations'],
    ['service-alerts.2026-07-17', 11, 'alerts'],
  ])('%s gives all of its %i entities', async (captureName, expectedCount, feedName) => {
    const { entities, droppedCount } = await fetchCapture(feedName, captureName);

    expect(entities).toHaveLength(expectedCount);
    expect(droppedCount).toBe(0);
  });

  it.each([
    ['service-alerts.2023-03-06', 'two about UP Express', 2],
    ['service-alerts.2026-02-09', 'one about a past trip', 1],
  ])('%s drops only %s', async (captureName, _description, expectedCount) => {
    const { droppedCount } = await fetchCapture('alerts', captureName);

    expect(droppedCount).toBe(expectedCount);
  });

  it('service-alerts.2026-07-17 has one current disruption', async () => {
    const { entities } = await fetchCapture('alerts', 'service-alerts.2026-07-17');

    expect(entities.filter(({ severity }) => severity !== 'info')).toMatchObject([
      { severity: 'warning', selectors: [{ lineIds: ['LW'], stationIds: ['CF', 'SCTH', 'NI'] }] },
    ]);
  });

  it.each([
    ['glance-trains.2026-02-09', 25],
    ['glance-trains.2026-07-17', 39],
    ['glance-buses.2026-07-18', 52],
  ])('%s gives all of its %i vehicles', async (captureName, expectedCount) => {
    // No real timetable covers these dates, so this one has a daily trip per captured number.
    const { Trips } = JSON.parse(readFeedFile(`metrolinx/${captureName}.json`));
    const trips = Trips.Trip.map(({ TripNumber }) => ({
      id: TripNumber,
      lineId: 'LW',
      stops: 'OA 16:00, UN 24:00',
    }));
    const schedule = await createSchedule({ trips, startDate: '2026-01-01' });

    const { entities } = await fetchCapture('vehiclePositions', captureName, schedule);

    expect(entities).toHaveLength(expectedCount);
  });

  it('union-departures.2026-07-17 has 6 trains with a platform', async () => {
    const { entities } = await fetchCapture('hubPlatforms', 'union-departures.2026-07-17');

    expect(entities.filter(({ platform }) => platform !== null)).toHaveLength(6);
  });

  it('trip-updates.2026-07-17 has 238 trips and 2,902 stop updates', async () => {
    const { entities } = await fetchCapture('tripUpdates', 'trip-updates.2026-07-17');

    expect(entities).toHaveLength(238);
    expect(entities.flatMap(({ stopTimeUpdates }) => stopTimeUpdates)).toHaveLength(2902);
  });

  it('error-204 is an empty result', async () => {
    expect(await fetchCapture('hubPlatforms', 'error-204')).toMatchObject({ entities: [] });
  });

  it.each([400, 401, 403, 404])('error-%i is a failure', async (errorCode) => {
    await expect(fetchCapture('hubPlatforms', `error-${errorCode}`)).rejects.toThrow(
      `ErrorCode ${errorCode}`,
    );
  });
});

describe('train 1986 in trip-updates.2026-10-11', () => {
  async function fetchTripRun() {
    const state = createState(septemberSchedule, '2026-10-11T22:26:14-04:00');
    const snapshot = applyFeedUpdate(
      state,
      await fetchCapture('tripUpdates', 'trip-updates.2026-10-11'),
    );
    const run = septemberSchedule.findServiceDay('2026-10-11').findRun('20261011-LW-1986');
    return buildTripRun(run, { ...state, snapshot });
  }

  it('is 42 minutes late and has yet to leave Oakville', async () => {
    const { delayMin, stops } = await fetchTripRun();

    expect(delayMin).toBe(42);
    expect(stops.find(({ stationId }) => stationId === 'OA')).toMatchObject({
      schedDep: new Date('2026-10-11T21:47:00-04:00').toISOString(),
      predDep: new Date('2026-10-11T22:29:53-04:00').toISOString(),
      hasDeparted: false,
    });
  });

  it('has a predicted arrival at Union Station although every arrival is null', async () => {
    const { stops } = await fetchTripRun();

    expect(stops.at(-1).predArr).toBe(new Date('2026-10-11T23:05:53-04:00').toISOString());
  });
});
