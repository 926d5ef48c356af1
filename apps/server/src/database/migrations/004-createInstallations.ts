import { type Migration, sql } from 'kysely';

export const createInstallations: Migration = {
  up: async (database) => {
    await sql`
      create table installations (
        install_id uuid primary key,
        secret_hash bytea not null,
        revision integer not null,
        content_hash bytea not null,
        notifications_on boolean not null,
        guarantee_alerts_on boolean not null,
        push_token text,
        push_platform text check (push_platform in ('ios', 'android')),
        push_token_registered_at timestamptz,
        last_seen_at timestamptz not null
      );
      -- With a full unique index, changing a token would be a key update, which blocks every
      -- insert that references the installation.
      create unique index on installations (push_token) where push_token is not null;

      create table installation_tombstones (
        install_id_hash bytea primary key,
        secret_hash bytea not null,
        deleted_at timestamptz not null
      );

      create table favourites (
        install_id uuid not null references installations on delete cascade,
        favourite_id uuid not null,
        trip_key text collate "C" not null,
        trip jsonb not null,
        days_of_week smallint[] not null,
        alerts_on boolean not null,
        lead_min smallint not null,
        access_time_min smallint not null,
        departure_reminder_on boolean not null,
        platform_change_on boolean not null,
        transaction_id xid8 not null default pg_current_xact_id(),
        primary key (install_id, favourite_id)
      );
      create index on favourites (trip_key, lead_min);
      create index on favourites (transaction_id);

      create table arrival_subscriptions (
        install_id uuid not null references installations on delete cascade,
        subscription_id uuid not null,
        journey_reference jsonb not null,
        sched_arr timestamptz not null,
        lead_min smallint not null,
        reminder_lead_min smallint not null,
        primary key (install_id, subscription_id)
      );
      create index on arrival_subscriptions (sched_arr);
    `.execute(database);
  },
};
