import { type Migration, sql } from 'kysely';

export const createNotifications: Migration = {
  up: async (database) => {
    await sql`
      -- Neither table references favourites: their rows outlive a deleted favourite.
      create table notification_log (
        install_id uuid not null references installations on delete cascade,
        subject_id uuid not null,
        service_date date not null,
        deduplication_key text not null,
        delay_min integer,
        trip_id text,
        sent_at timestamptz not null,
        primary key (install_id, subject_id, service_date, deduplication_key)
      );
      create index on notification_log (sent_at);

      create table notification_history (
        sequence_number bigint generated always as identity,
        install_id uuid not null references installations on delete cascade,
        id uuid not null default gen_random_uuid(),
        favourite_id uuid,
        service_date date not null,
        kind text not null,
        title text not null,
        body text not null,
        claim_url text,
        claim_deadline date,
        sent_at timestamptz not null,
        primary key (install_id, sequence_number)
      );
      create index on notification_history (sent_at);

      create table observed_arrivals (
        line_id text not null,
        trip_number text not null,
        station_id text not null,
        service_date date not null,
        service_time_seconds integer not null,
        delay_seconds integer,
        primary key (line_id, trip_number, station_id, service_date, service_time_seconds)
      );
      create index on observed_arrivals (service_date);
    `.execute(database);
  },
};
