import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

import {
  createEnvelope,
  createUnionDeparture,
  METROLINX_PATHS,
} from '../factories/metrolinxResponses';
import { startMetrolinxServer } from '../fakes/startMetrolinxServer';
import { FakeClock } from '../support/FakeClock';
import { requestJson } from '../support/requestJson';
import { useProductionBuild } from '../support/useProductionBuild';
import { readFeedFile } from './readFeedFile';

const API_KEY = 'key';
const RUSH_HOUR = '2026-11-09T16:58:00-05:00';

const { startServer, writeFile } = useProductionBuild();
let clock;
let metrolinx;

beforeEach(async () => {
  clock = new FakeClock(RUSH_HOUR);
  metrolinx = await startMetrolinxServer({ apiKey: API_KEY, clock });
});
afterEach(() => metrolinx.close());

async function startOnTimetable(fileName) {
  // The timetables have expired, so a preloaded script sets the system time of the process.
  const clockScript = `
    const getSystemMs = Date.now;
    Date.now = () => getSystemMs() + ${clock.getNowMs() - Date.now()};`;
  const server = await startServer({
    NODE_OPTIONS: `--require ${writeFile('setClock.js', clockScript)}`,
    GTFS_URL: writeFile(fileName, readFeedFile(`gtfs/${fileName}`)),
    METROLINX_API_KEY: API_KEY,
    METROLINX_API_BASE_URL: metrolinx.url,
  });
  await server.waitForFeeds('tripUpdates', 'hubPlatforms');
  return server;
}

it('serves the 32 rush-hour trains from Union with an assigned platform', async () => {
  const departure = createUnionDeparture({
    TripNumber: '1977',
    Platform: '5 & 6',
    Time: '2026-11-09 16:59:00',
  });
  const response = createEnvelope(clock.getNowMs(), { AllDepartures: { Trip: [departure] } });
  metrolinx.setResponse(METROLINX_PATHS.unionDepartures, response);
  const { url } = await startOnTimetable('GO-GTFS-20261104.zip');

  const { body } = await requestJson(`${url}/stations/UN/departures?windowMin=90&mode=train`);

  expect(body.boardRows).toHaveLength(32);
  expect(body.boardRows[0]).toMatchObject({
    tripId: '20261109-LW-1977',
    stopTime: { platform: '5 & 6' },
  });
});

it('serves the 42-minute delay of a captured response', async () => {
  clock.setTime('2026-10-11T22:26:14-04:00');
  const capture = readFeedFile('metrolinx/trip-updates.2026-10-11.json');
  metrolinx.setResponse(METROLINX_PATHS.tripUpdates, (_, response) => response.end(capture));
  const { url } = await startOnTimetable('GO-GTFS-20260910.zip');

  const { body } = await requestJson(`${url}/stations/OA/departures?mode=train`);

  expect(body.boardRows[0]).toMatchObject({ tripId: '20261011-LW-1986', delayMin: 42 });
});

it.each(['gzip', 'br'])('sends the rush-hour hub board in at most 3 KB of %s', async (encoding) => {
  const { url } = await startOnTimetable('GO-GTFS-20261104.zip');
  const headers = { 'accept-encoding': encoding };

  const request = get(`${url}/stations/UN/departures?windowMin=90`, { headers, agent: false });
  const [response] = await once(request, 'response');
  const body = await buffer(response);

  expect(response.headers['content-encoding']).toBe(encoding);
  expect(body.length).toBeLessThanOrEqual(3000);
});
