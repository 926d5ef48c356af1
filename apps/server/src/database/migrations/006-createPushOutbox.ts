import { type Migration, sql } from 'kysely';

export const createPushOutbox: Migration = {
  async up(database) {
    // `content` is json because jsonb and text refuse NUL, which a feed's alert text can contain.
    await sql`
      CREATE TABLE push_outbox (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        install_id uuid NOT NULL REFERENCES installations ON DELETE CASCADE,
        platform text NOT NULL,
        collapse_id text NOT NULL,
        content json NOT NULL,
        expires_at timestamptz NOT NULL,
        next_attempt_at timestamptz NOT NULL,
        drop_at timestamptz NOT NULL,
        claimed_until timestamptz,
        failure_count integer NOT NULL DEFAULT 0
      );
      CREATE INDEX push_outbox_due ON push_outbox (platform, next_attempt_at, id);
      CREATE INDEX push_outbox_collapse_id ON push_outbox (install_id, collapse_id);
    `.execute(database);
  },
};
