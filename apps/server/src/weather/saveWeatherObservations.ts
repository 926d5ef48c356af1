import { MAX_WEATHER_AGE_MIN, MINUTE_MS } from '@departure-tracker/domain';

import type { Database } from '../database/Database';
import type { WeatherObservation } from './WeatherTables';

/** Stores each observation unless a newer one is stored, and deletes the rows too old to serve. */
export async function saveWeatherObservations(
  database: Database,
  observations: readonly WeatherObservation[],
  nowMs: number,
): Promise<void> {
  // A region has about 100 grid points. With one row a statement, two imports cannot deadlock.
  for (const observation of observations) {
    const row = { ...observation, fetchedAt: new Date(nowMs) };
    await database
      .insertInto('weatherObservations')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .column('gridPointId')
          .doUpdateSet(row)
          .where('weatherObservations.observedAt', '<=', row.observedAt),
      )
      .execute();
  }
  await database
    .deleteFrom('weatherObservations')
    .where('fetchedAt', '<', new Date(nowMs - MAX_WEATHER_AGE_MIN * MINUTE_MS))
    .execute();
}
