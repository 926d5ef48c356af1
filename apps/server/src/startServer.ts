import { SECOND_MS } from '@departure-tracker/domain';

import { createDatabase } from './database/createDatabase';
import type { Database } from './database/Database';
import { migrateDatabase } from './database/migrateDatabase';
import { registerHealthRoutes } from './health/registerHealthRoutes';
import { createHttpServer, type HttpServerOptions } from './http/createHttpServer';
import type { HttpServer } from './http/HttpServer';
import { registerTransitRoutes } from './http/registerTransitRoutes';
import { registerInstallationRoutes } from './installations/registerInstallationRoutes';
import { registerPunctualityRoutes } from './punctuality/registerPunctualityRoutes';
import { type RunningTasks, startTasks, type TaskOptions } from './tasks/startTasks';
import type { Clock } from './time/Clock';
import { TransitStore } from './transit/TransitStore';
import { registerWeatherRoutes } from './weather/registerWeatherRoutes';
import type { WeatherProvider } from './weather/WeatherProvider';

const ROUTE_DATABASE_TIMEOUT_MS = 5 * SECOND_MS;

interface ServerComponents {
  httpServer: HttpServer;
  database: Database;
  store: TransitStore;
  tasks: RunningTasks;
}

export interface ServerOptions extends TaskOptions, Omit<HttpServerOptions, 'logger'> {
  databaseUrl: string;
  host: string;
  port: number;
  isSampleData: boolean;
  createWeatherProvider: (dependencies: { database: Database; clock: Clock }) => WeatherProvider;
  /** Runs while routes can still be added. */
  onBeforeListen?: (components: ServerComponents) => void;
}

export interface RunningServer {
  url: string;
  tasks: RunningTasks;
  /** Completes the requests and pushes in flight, saves the snapshot and closes every connection. */
  stop: () => Promise<void>;
}

/** Assembles the server for every entry point. It listens before the timetable has loaded. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, host, port, clock, region, feedSource, isSampleData } = options;
  await migrateDatabase(databaseUrl);

  // Separate pools, so that a surge of requests cannot delay notifications, or the reverse.
  const routeDatabase = createDatabase(databaseUrl, ROUTE_DATABASE_TIMEOUT_MS);
  const taskDatabase = createDatabase(databaseUrl);
  const store = new TransitStore(clock);

  const httpServer = await createHttpServer(options);
  const feedNames = feedSource.realtimeFeeds.map((feed) => feed.name);
  const weatherProvider = options.createWeatherProvider({ database: routeDatabase, clock });
  registerHealthRoutes(httpServer, { database: routeDatabase, store, feedNames });
  registerTransitRoutes(httpServer, { store, region, isSampleData });
  registerPunctualityRoutes(httpServer, { database: routeDatabase, store });
  registerWeatherRoutes(httpServer, { weatherProvider });
  registerInstallationRoutes(httpServer, { database: routeDatabase, clock });

  const tasks = await startTasks(taskDatabase, store, options);
  options.onBeforeListen?.({ httpServer, database: taskDatabase, store, tasks });
  const url = await httpServer.listen({ host, port }).catch((cause: unknown) => {
    throw new Error('Cannot listen on HOST and PORT', { cause });
  });

  async function stop(): Promise<void> {
    await Promise.all([httpServer.close(), tasks.stop()]);
    await Promise.all([routeDatabase.destroy(), taskDatabase.destroy()]);
  }

  return { url, tasks, stop };
}
