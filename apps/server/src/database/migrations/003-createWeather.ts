import { type Migration, sql } from 'kysely';

export const createWeather: Migration = {
  async up(database) {
    await sql`
      create table weather_observations (
        grid_point_id text primary key,
        lat double precision not null,
        lon double precision not null,
        temp_c double precision not null,
        condition text not null,
        icon_code text not null,
        observed_at timestamptz not null,
        fetched_at timestamptz not null
      )
    `.execute(database);
  },
};
