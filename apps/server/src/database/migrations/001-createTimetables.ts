import type { Migration } from 'kysely';

export const createTimetables: Migration = { up: async () => {} };
