import { createFixedWeatherProvider } from '../../dev/createFixedWeatherProvider';
import { startServer } from '../../src/startServer';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { createGtfsArchive } from '../factories/createGtfsArchive';
import { TEST_REGION } from '../factories/createSchedule';
import { FakeFeedSource } from '../fakes/FakeFeedSource';
import { FakePushSender } from '../fakes/FakePushSender';
import { createTestDatabase } from './createTestDatabase';
import { createTestLogger } from './createTestLogger';
import { FakeClock } from './FakeClock';
import { startTcpProxy } from './startTcpProxy';

/**
 * Starts the real server on loopback and a temporary database, with fake services. `gtfs` is the
 * argument of `createGtfsArchive`; any other property overrides an option of `startServer`.
 * Resolves once the timetable is loaded and each feed has been polled.
 */
export async function startTestServer({ now, gtfs, ...overrides }) {
  const { database, databaseUrl, dropDatabase } = await createTestDatabase();
  const databaseProxy = await startTcpProxy(databaseUrl);
  const { logger, logLines } = createTestLogger();
  const clock = new FakeClock(now);
  const feedSource = new FakeFeedSource(createGtfsArchive(gtfs), clock);
  const pushSender = new FakePushSender();

  async function startOnPort(port: number) {
    const startedServer = await startServer({
      databaseUrl: databaseProxy.url,
      host: '127.0.0.1',
      port,
      clock,
      logger,
      region: TEST_REGION,
      feedSource,
      isSampleData: false,
      timetableSource: 'test',
      parseTimetable,
      pushSenders: { ios: pushSender, android: pushSender },
      createWeatherProvider: () => createFixedWeatherProvider(clock),
      ...overrides,
    });
    await startedServer.tasks.refreshTimetable();
    await startedServer.tasks.pollFeeds();
    return startedServer;
  }

  let server = await startOnPort(0);
  const { url } = server;

  return {
    url,
    clock,
    feedSource,
    pushSender,
    database,
    /** Carries the server's connections, but not those of `database`. */
    databaseProxy,
    logLines,
    refreshTimetable: () => server.tasks.refreshTimetable(),
    pollFeeds: () => server.tasks.pollFeeds(),
    deliverNotifications: () => server.tasks.deliverNotifications(),
    /** Keeps the address, the database and the fakes. */
    restart: async () => {
      await server.stop();
      server = await startOnPort(Number(new URL(url).port));
    },
    stop: async () => {
      // First, so that no task waits for a connection that a test left hanging.
      await databaseProxy.close();
      await server.stop();
      await dropDatabase();
    },
  };
}
