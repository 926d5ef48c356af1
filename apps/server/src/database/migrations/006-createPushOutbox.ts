import { type Migration, sql } from 'kysely';

export const createPushOutbox: Migration = {
  async up(database) {
    // `content` is json because jsonb and text refuse NUL, which a feed's alert text can contain.
    await sql`
      create table push_outbox (
        id bigint generated always as identity primary key,
        install_id uuid not null references installations on delete cascade,
        platform text not null,
        collapse_id text not null,
        content json not null,
        expires_at timestamptz not null,
        next_attempt_at timestamptz not null,
        drop_at timestamptz not null,
        claimed_until timestamptz,
        failure_count integer not null default 0
      );
      create index on push_outbox (install_id);
    `.execute(database);
  },
};
