import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';

import { systemClock } from '../../src/time/systemClock';
import { createGtfsArchive } from '../factories/createGtfsArchive';
import { METROLINX_PATHS } from '../factories/metrolinxResponses';
import { startMetrolinxServer } from '../fakes/startMetrolinxServer';
import { requestJson } from '../support/requestJson';
import { useProductionBuild } from '../support/useProductionBuild';
import { createUpcomingTrain } from './createUpcomingTrain';

const API_KEY = 'key';

const { spawnServer, writeFile } = useProductionBuild();
let metrolinx;

beforeEach(async () => {
  metrolinx = await startMetrolinxServer({ apiKey: API_KEY, clock: systemClock });
});
afterEach(() => metrolinx.close());

async function startWithHeapLimit(variables = {}) {
  const server = spawnServer({
    NODE_OPTIONS: '--max-old-space-size=128',
    GTFS_URL: writeFile('gtfs.zip', createUpcomingTrain(Date.now()).archive),
    ...variables,
  });
  await server.waitUntilListening();
  return server;
}

function sendInfiniteBody(_request, response) {
  const chunk = Buffer.alloc(1024 * 1024, ' ');
  const body = new Readable({ read: () => body.push(chunk) });
  body.pipe(response);
}

/** Resolves to the logged cause of a failure, and to the health that the server reports after it. */
async function waitForFailure(server, logMessage) {
  const { err } = await server.waitForLogLine(logMessage);
  const { body } = await requestJson(`${server.url}/health`);
  return { cause: err.message, status: body.status };
}

describe('with a heap of 128 MB', () => {
  it('refuses an infinite timetable download', async () => {
    metrolinx.setResponse('gtfs.zip', sendInfiniteBody);
    const server = await startWithHeapLimit({
      GTFS_URL: `${metrolinx.url}gtfs.zip?key=${API_KEY}`,
    });

    const failure = await waitForFailure(server, 'Timetable refresh failed');

    expect(failure).toEqual({
      cause: expect.stringContaining('exceeds the limit of 320000000 bytes'),
      status: 'starting',
    });
  });

  it('refuses a timetable file that unpacks beyond its limit', async () => {
    const archive = createGtfsArchive({
      trips: [],
      files: { 'stops.txt': 'a'.repeat(21_000_000) },
    });
    const server = await startWithHeapLimit({ GTFS_URL: writeFile('large.zip', archive) });

    const failure = await waitForFailure(server, 'Downloaded timetable refused');

    expect(failure).toEqual({
      cause: expect.stringContaining('stops.txt unpacks to 21000000 bytes'),
      status: 'starting',
    });
  });

  it('refuses an infinite feed response', async () => {
    metrolinx.setResponse(METROLINX_PATHS.tripUpdates, sendInfiniteBody);
    const server = await startWithHeapLimit({
      METROLINX_API_KEY: API_KEY,
      METROLINX_API_BASE_URL: metrolinx.url,
    });

    const failure = await waitForFailure(server, 'Poll of tripUpdates failed');

    expect(failure).toEqual({
      cause: expect.stringContaining('exceeds the limit'),
      status: 'degraded',
    });
  });

  it('refuses a request body of 1 GB before it is sent', async () => {
    const server = await startWithHeapLimit();
    const headers = { 'content-type': 'application/json', 'content-length': 1_000_000_000 };
    const request = createRequest(`${server.url}/next-runs`, { method: 'POST', headers });

    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  it('refuses a URL over 16 KiB', async () => {
    const server = await startWithHeapLimit();

    const { status } = await requestJson(`${server.url}/trips/${'a'.repeat(17 * 1024)}`);

    expect(status).toBe(431);
  });

  it('applies RATE_LIMIT_PER_MINUTE to each client of TRUST_PROXY', async () => {
    const server = await startWithHeapLimit({
      RATE_LIMIT_PER_MINUTE: '2',
      TRUST_PROXY: 'loopback',
    });
    const statuses = [];

    for (const address of ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2']) {
      const headers = { 'x-forwarded-for': address };
      statuses.push((await requestJson(`${server.url}/openapi.json`, { headers })).status);
    }

    expect(statuses).toEqual([200, 200, 429, 200]);
  });
});
