import { type Migration, sql } from 'kysely';

export const createWeather: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE weather_observations (
        grid_point_id text PRIMARY KEY,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        temp_c double precision NOT NULL,
        condition text NOT NULL,
        icon_code text NOT NULL,
        observed_at timestamptz NOT NULL,
        fetched_at timestamptz NOT NULL
      )
    `.execute(database);
  },
};
