import { type Coordinates, MAX_WEATHER_AGE_MIN, MINUTE_MS } from '@departure-tracker/domain';
import { getDistance } from 'geolib';

import type { Database } from '../database/Database';
import type { Clock } from '../time/Clock';
import { formatInstant } from '../time/formatInstant';
import { isObservationCurrent } from './isObservationCurrent';
import type { WeatherProvider } from './WeatherProvider';
import type { WeatherTables } from './WeatherTables';

const CACHE_DURATION_MS = 10 * MINUTE_MS;
const MAX_DISTANCE_METRES = 50_000;

type WeatherRow = WeatherTables['weatherObservations'];

function isRowCurrent(row: WeatherRow, nowMs: number): boolean {
  const ageMs = nowMs - row.fetchedAt.getTime();
  return ageMs <= MAX_WEATHER_AGE_MIN * MINUTE_MS && isObservationCurrent(row, nowMs);
}

function findNearestRow(rows: WeatherRow[], location: Coordinates): WeatherRow | undefined {
  const [nearest] = rows
    .map((row) => ({ row, distanceMetres: getDistance(location, row) }))
    .filter(({ distanceMetres }) => distanceMetres <= MAX_DISTANCE_METRES)
    .sort((first, second) => first.distanceMetres - second.distanceMetres);
  return nearest?.row;
}

/** Serves the nearest grid point. It caches the whole table, so requests cannot grow the cache. */
export function createDatabaseWeatherProvider(options: {
  database: Database;
  clock: Clock;
}): WeatherProvider {
  const { database, clock } = options;
  let cachedRows: WeatherRow[] = [];
  let cacheExpiresAtMs = 0;

  async function listCurrentRows(nowMs: number): Promise<WeatherRow[]> {
    // A cache with nothing to serve is not kept, so the next import takes effect at once.
    if (nowMs >= cacheExpiresAtMs || !cachedRows.some((row) => isRowCurrent(row, nowMs))) {
      cachedRows = await database.selectFrom('weatherObservations').selectAll().execute();
      cacheExpiresAtMs = nowMs + CACHE_DURATION_MS;
    }
    return cachedRows.filter((row) => isRowCurrent(row, nowMs));
  }

  return {
    async findWeather(location) {
      const row = findNearestRow(await listCurrentRows(clock.getNowMs()), location);
      if (!row) {
        return undefined;
      }
      const { tempC, condition, iconCode, fetchedAt } = row;
      return { tempC, condition, iconCode, fetchedAt: formatInstant(fetchedAt.getTime()) };
    },
  };
}
