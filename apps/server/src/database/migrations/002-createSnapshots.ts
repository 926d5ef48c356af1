import type { Migration } from 'kysely';

export const createSnapshots: Migration = {
  up: async (database) => {
    await database.schema
      .createTable('realtime_snapshots')
      .addColumn('format_version', 'integer', (column) => column.primaryKey())
      .addColumn('updated_at', 'timestamptz', (column) => column.notNull())
      .addColumn('content', 'bytea', (column) => column.notNull())
      .execute();
  },
};
