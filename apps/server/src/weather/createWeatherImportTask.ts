import { MINUTE_MS, SECOND_MS } from '@departure-tracker/domain';
import type { Logger } from 'pino';

import type { Database } from '../database/Database';
import { fetchBytes } from '../http/fetchBytes';
import { RecurringTask } from '../tasks/RecurringTask';
import type { Clock } from '../time/Clock';
import { isObservationCurrent } from './isObservationCurrent';
import { parseWeatherObservations } from './parseWeatherObservations';
import { saveWeatherObservations } from './saveWeatherObservations';

const IMPORT_INTERVAL_MS = 10 * MINUTE_MS;
/** A grid point takes 35 KB with its forecasts, so the size limit allows over 400. */
const DOWNLOAD_LIMITS = { timeoutMs: 30 * SECOND_MS, maxBytes: 16 * 1024 * 1024 };

interface WeatherImportOptions {
  database: Database;
  observationsUrl: string;
  clock: Clock;
  logger: Logger;
}

/** Fills the weather table from Environment Canada. A failed download leaves it unchanged. */
export function createWeatherImportTask(options: WeatherImportOptions): RecurringTask {
  const { database, observationsUrl, clock, logger } = options;
  return new RecurringTask({
    name: 'Weather import',
    intervalMs: IMPORT_INTERVAL_MS,
    logger,
    async runTask(signal) {
      const { body } = await fetchBytes(observationsUrl, { signal, ...DOWNLOAD_LIMITS });
      const nowMs = clock.getNowMs();
      const observations = parseWeatherObservations(JSON.parse(body.toString())).filter(
        (observation) => isObservationCurrent(observation, nowMs),
      );
      if (observations.length === 0) {
        logger.warn('The weather response has no current observation');
      }
      await saveWeatherObservations(database, observations, nowMs);
    },
  });
}
