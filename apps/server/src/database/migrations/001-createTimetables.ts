import { type Migration, sql } from 'kysely';

export const createTimetables: Migration = {
  up: async (database) => {
    await database.schema
      .createTable('timetables')
      .addColumn('source_hash', 'text', (column) => column.notNull())
      .addColumn('version', 'text', (column) => column.notNull())
      .addColumn('first_service_date', 'date', (column) => column.notNull())
      .addColumn('last_service_date', 'date', (column) => column.notNull())
      .addColumn('downloaded_at', 'timestamptz', (column) => column.notNull())
      .addColumn('validators', 'jsonb', (column) => column.notNull())
      .addColumn('archive', 'bytea', (column) => column.notNull())
      .addPrimaryKeyConstraint('timetables_pkey', ['source_hash', 'version'])
      .execute();
    // A zip does not compress, and a slice of an uncompressed value is read without the rest.
    await sql`alter table timetables alter column archive set storage external`.execute(database);
  },
};
