import type { Logger } from 'pino';

import { createFeedSource } from '../feeds/createFeedSource';
import { loadRegion } from '../region/loadRegion';
import type { ServerOptions } from '../startServer';
import { systemClock } from '../time/systemClock';
import { parseTimetableInWorker } from '../timetable/parseTimetableInWorker';
import { createDatabaseWeatherProvider } from '../weather/createDatabaseWeatherProvider';
import { createPushSenders } from './createPushSenders';
import type { Environment } from './environmentSchema';

/** Constructs the production dependencies that `environment` selects. */
export function createServerOptions(environment: Environment, logger: Logger): ServerOptions {
  const region = loadRegion(environment.REGION_CONFIG_PATH);
  const gtfsUrl = environment.GTFS_URL ?? region.gtfsUrl;
  if (!gtfsUrl) {
    throw new Error('GTFS_URL: required when the region has no gtfsUrl');
  }
  const apiKey = environment.METROLINX_API_KEY;
  return {
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    trustProxy: environment.TRUST_PROXY,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    clock: systemClock,
    logger,
    region,
    feedSource: createFeedSource({
      gtfsUrl,
      metrolinx: apiKey ? { apiKey, baseUrl: environment.METROLINX_API_BASE_URL } : undefined,
      gtfsRealtimeUrls: {
        tripUpdates: environment.GTFS_REALTIME_TRIP_UPDATES_URL,
        vehiclePositions: environment.GTFS_REALTIME_VEHICLE_POSITIONS_URL,
        alerts: environment.GTFS_REALTIME_ALERTS_URL,
      },
    }),
    isSampleData: false,
    timetableSource: gtfsUrl,
    parseTimetable: parseTimetableInWorker,
    pushSenders: createPushSenders(environment, systemClock),
    weatherObservationsUrl: environment.WEATHER_OBSERVATIONS_URL ?? region.weatherObservationsUrl,
    createWeatherProvider: createDatabaseWeatherProvider,
  };
}
