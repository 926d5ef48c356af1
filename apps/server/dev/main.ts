import { parseEnvironment } from '../src/config/parseEnvironment';
import type { FeedSource } from '../src/feeds/FeedSource';
import { createLogger } from '../src/monitoring/createLogger';
import { exitWithError } from '../src/monitoring/exitWithError';
import { loadRegion } from '../src/region/loadRegion';
import { startServer } from '../src/startServer';
import { systemClock } from '../src/time/systemClock';
import { downloadTimetable } from '../src/timetable/downloadTimetable';
import { parseTimetableInWorker } from '../src/timetable/parseTimetableInWorker';
import { createDevClock } from './createDevClock';
import { createFixedWeatherProvider } from './createFixedWeatherProvider';
import { getDevDatabaseUrl } from './getDevDatabaseUrl';
import { LoggingPushSender } from './LoggingPushSender';
import { prepareDevDatabase } from './prepareDevDatabase';
import { printAddresses } from './printAddresses';
import { printLogLine } from './printLogLine';
import { registerDevRoutes } from './registerDevRoutes';
import { createSampleArchive } from './sample-network/createSampleArchive';
import { ScenarioFeedSource } from './scenario/ScenarioFeedSource';
import { seedObservedArrivals } from './seedObservedArrivals';

function createTimetableFetcher(
  gtfsUrl: string | undefined,
  nowMs: number,
): FeedSource['fetchTimetable'] {
  return gtfsUrl
    ? (validators, signal) => downloadTimetable(gtfsUrl, validators, signal)
    : () => Promise.resolve({ archive: createSampleArchive(nowMs), validators: {} });
}

async function main(): Promise<void> {
  const environment = parseEnvironment({ ...process.env, DATABASE_URL: getDevDatabaseUrl() });
  const clock = createDevClock(systemClock, process.env.DEV_START_TIME);
  const logger = createLogger(environment.LOG_LEVEL, { write: printLogLine });
  const feedSource = new ScenarioFeedSource(
    createTimetableFetcher(environment.GTFS_URL, clock.getNowMs()),
  );
  const pushSender = new LoggingPushSender(logger);

  await prepareDevDatabase(environment.DATABASE_URL);
  const { url, tasks } = await startServer({
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    clock,
    logger,
    region: loadRegion(environment.REGION_CONFIG_PATH),
    feedSource,
    isSampleData: true,
    timetableSource: environment.GTFS_URL ?? 'sample-network',
    parseTimetable: parseTimetableInWorker,
    pushSenders: { ios: pushSender, android: pushSender },
    createWeatherProvider: () => createFixedWeatherProvider(clock),
    onBeforeListen: ({ httpServer, database, store, tasks }) => {
      registerDevRoutes(httpServer, { feedSource, store, pollFeeds: tasks.pollFeeds });
      store.once('schedule', () => {
        seedObservedArrivals(database, store.getState()).catch((error: unknown) => {
          logger.error({ err: error }, 'Seeding of observed arrivals failed');
        });
      });
    },
  });
  await tasks.refreshTimetable();
  await tasks.pollFeeds();
  printAddresses(url);
}

main().catch(exitWithError);
