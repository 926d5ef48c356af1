import { text } from 'node:stream/consumers';

import { METROLINX_PATHS } from '../factories/metrolinxResponses';
import { sendApnsResponse, startApnsServer } from '../fakes/startApnsServer';
import { startMetrolinxServer } from '../fakes/startMetrolinxServer';
import { createInstallationClient } from '../installations/createInstallationClient';
import { generateApnsKey } from '../push/generateApnsKey';
import { requestJson } from '../support/requestJson';
import { startLoopbackServer } from '../support/startLoopbackServer';
import { useProductionBuild } from '../support/useProductionBuild';
import { waitUntil } from '../support/waitUntil';
import { createUpcomingTrain } from './createUpcomingTrain';

const API_KEY = 'metrolinx-secret';

const { startServer, writeFile } = useProductionBuild();
let train;
let metrolinx;
let apns;
let handleApnsRequest;
let variables;

beforeEach(async () => {
  const nowMs = Date.now();
  train = createUpcomingTrain(nowMs);
  metrolinx = await startMetrolinxServer({ apiKey: API_KEY, clock: { getNowMs: () => nowMs } });
  handleApnsRequest = (stream) => sendApnsResponse(stream, 200);
  apns = await startApnsServer({ handleRequest: (stream) => handleApnsRequest(stream) });
  variables = {
    GTFS_URL: writeFile('gtfs.zip', train.archive),
    METROLINX_API_KEY: API_KEY,
    METROLINX_API_BASE_URL: metrolinx.url,
    APNS_KEY_PATH: writeFile('apns.p8', generateApnsKey().privateKey),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'com.example.departures',
    APNS_BASE_URL: apns.url,
  };
});
afterEach(() => Promise.all([metrolinx.close(), apns.close()]));

/** Saves the train as a favourite for each token, through a server that has no live data. */
async function registerFavourites(pushTokens) {
  const server = await startServer({ GTFS_URL: variables.GTFS_URL });
  for (const pushToken of pushTokens) {
    await createInstallationClient(server.url).putInstallation({
      prefs: { pushToken },
      favourites: [train.favourite],
    });
  }
  await stopServer(server);
}

function stopServer(server) {
  server.sendSignal('SIGTERM');
  return server.waitForExitCode();
}

describe('transit data', () => {
  it('serves the delay and the platform that Metrolinx reports', async () => {
    metrolinx.setResponse(METROLINX_PATHS.tripUpdates, train.createDelayResponse(8));
    metrolinx.setResponse(METROLINX_PATHS.unionDepartures, train.createPlatformResponse('5 & 6'));
    const server = await startServer(variables);
    await server.waitForFeeds('tripUpdates', 'hubPlatforms');

    const { body } = await requestJson(`${server.url}/stations/UN/departures`);

    expect(body.boardRows).toMatchObject([{ delayMin: 8, stopTime: { platform: '5 & 6' } }]);
  });

  it('serves the timetable, marked stale, without a realtime source', async () => {
    const server = await startServer({ GTFS_URL: variables.GTFS_URL });

    const { body } = await requestJson(`${server.url}/stations/UN/departures`);

    expect(body).toMatchObject({ staleSince: expect.any(String), boardRows: [{ tripId: '9000' }] });
  });
});

describe('push delivery', () => {
  it('sends a delay to APNs', async () => {
    await registerFavourites(['a1']);
    metrolinx.setResponse(METROLINX_PATHS.tripUpdates, train.createDelayResponse(8));

    await startServer(variables);
    const { token, payload } = await waitUntil(() => apns.requests[0]);

    expect(token).toBe('a1');
    expect(JSON.stringify(payload.aps.alert)).toContain('8 min');
  });

  it('sends each push once from two processes on one database', async () => {
    const pushTokens = Array.from({ length: 50 }, (_, index) => `a${100 + index}`);
    await registerFavourites(pushTokens);
    const pendingResponses = [];
    metrolinx.setResponse(METROLINX_PATHS.tripUpdates, (_, response) =>
      pendingResponses.push(response),
    );
    const servers = await Promise.all([startServer(variables), startServer(variables)]);
    await waitUntil(() => pendingResponses.length >= 2);

    // Both processes learn of the delay at the same moment.
    pendingResponses.forEach((response) =>
      response.end(JSON.stringify(train.createDelayResponse(8))),
    );
    await Promise.all(servers.map((server) => server.waitForFeeds('tripUpdates')));
    await waitUntil(() => apns.requests.length >= pushTokens.length);
    await Promise.all(servers.map(stopServer));

    expect(apns.requests.map(({ token }) => token).sort()).toEqual(pushTokens);
  });
});

describe('SIGTERM', () => {
  it('ends the process with exit code 0', async () => {
    const server = await startServer(variables);

    const exitCode = await stopServer(server);

    expect({ exitCode, stderr: server.stderr }).toEqual({ exitCode: 0, stderr: '' });
  });

  it('completes a push that is in flight', async () => {
    await registerFavourites(['a1']);
    metrolinx.setResponse(METROLINX_PATHS.tripUpdates, train.createDelayResponse(8));
    const pendingStreams = [];
    handleApnsRequest = (stream) => pendingStreams.push(stream);
    const server = await startServer(variables);
    const stream = await waitUntil(() => pendingStreams[0]);

    server.sendSignal('SIGTERM');
    await server.waitForLogLine('Server stopping');
    sendApnsResponse(stream, 200);
    const exitCode = await server.waitForExitCode();

    const nextServer = await startServer({ GTFS_URL: variables.GTFS_URL });
    const { outboxDepth } = (await requestJson(`${nextServer.url}/health`)).body;
    expect({ exitCode, outboxDepth }).toEqual({ exitCode: 0, outboxDepth: 0 });
  });
});

describe('a failed Metrolinx request', () => {
  let sentry;
  let envelopes;
  let server;

  beforeEach(async () => {
    envelopes = [];
    sentry = await startLoopbackServer(async (request, response) => {
      envelopes.push(await text(request));
      response.end();
    });
    metrolinx.setResponse(METROLINX_PATHS.tripUpdates, (_, response) =>
      response.writeHead(500).end(),
    );
    server = await startServer({
      ...variables,
      SENTRY_DSN: `http://public@${new URL(sentry.url).host}/1`,
    });
    await waitUntil(() => envelopes[0]);
  });
  afterEach(() => sentry.close());

  const getSentryEvent = () => JSON.parse(envelopes[0].split('\n').at(-1));

  it('is reported to Sentry with its cause', () => {
    const [exception] = getSentryEvent().exception.values;

    expect(exception.value).toMatch(/^Poll of tripUpdates failed: .* returned HTTP 500/);
  });

  it('is reported without breadcrumbs, request data or a user', () => {
    const { breadcrumbs, request, user } = getSentryEvent();

    expect({ breadcrumbs, request, user }).toEqual({});
  });

  it('discloses the API key to neither Sentry nor the log', () => {
    expect(JSON.stringify([envelopes, server.logLines, server.stderr])).not.toContain(API_KEY);
  });
});

it('logs an uncaught exception with its URL redacted, and exits with code 1', async () => {
  const script = `process.on('SIGUSR2', () => { throw new Error('http://feeds.test?key=1'); });`;
  const server = await startServer({
    ...variables,
    NODE_OPTIONS: `--require ${writeFile('throwOnSignal.js', script)}`,
  });

  server.sendSignal('SIGUSR2');
  const exitCode = await server.waitForExitCode();

  const { err } = await server.waitForLogLine('Uncaught exception');
  expect({ exitCode, message: err.message }).toEqual({ exitCode: 1, message: 'http://feeds.test' });
});
