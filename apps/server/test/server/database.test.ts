import { sql } from 'kysely';

import { createDatabase } from '../../src/database/createDatabase';
import { isDatabaseUnavailable } from '../../src/database/isDatabaseUnavailable';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { migrations } from '../../src/database/migrations';
import { createTestDatabase } from '../support/createTestDatabase';
import { startTcpProxy } from '../support/startTcpProxy';

const TIMEOUT_MS = 2000;
let testDatabase;
let proxy;
let database;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
beforeEach(async () => {
  proxy = await startTcpProxy(testDatabase.databaseUrl);
  database = createDatabase(proxy.url, TIMEOUT_MS);
});
afterEach(async () => {
  await proxy.close();
  await database.destroy();
});
afterAll(() => testDatabase.dropDatabase());

async function selectValue(expression, executor = database) {
  const { rows } = await sql`select ${expression} as selected_value`.execute(executor);
  return rows[0].selectedValue;
}

describe('values', () => {
  it('returns a date as a string', async () => {
    expect(await selectValue(sql`date '2026-11-09'`)).toBe('2026-11-09');
  });

  it('keeps the keys inside a JSON value', async () => {
    expect(await selectValue(sql`jsonb '{"trip_1": 5}'`)).toEqual({ trip_1: 5 });
  });
});

describe.each(['disconnect', 'hang'])('when connections %s', (fault) => {
  it('reports a query as unavailable', async () => {
    await selectValue(sql`1`);
    proxy[fault]();

    const isUnavailable = await selectValue(sql`1`).catch(isDatabaseUnavailable);

    expect(isUnavailable).toBe(true);
  });

  it('reports an open transaction as unavailable', async () => {
    const result = database.transaction().execute((transaction) => {
      proxy[fault]();
      return selectValue(sql`1`, transaction);
    });

    expect(await result.catch(isDatabaseUnavailable)).toBe(true);
  });

  it('replaces the failed connection once PostgreSQL is back', async () => {
    await selectValue(sql`1`);
    proxy[fault]();
    await Promise.allSettled([selectValue(sql`1`)]);

    proxy.restore();

    expect(await selectValue(sql`2`)).toBe(2);
  });
});

describe('isDatabaseUnavailable', () => {
  it('is true for a refused connection', async () => {
    await proxy.close();

    expect(await selectValue(sql`1`).catch(isDatabaseUnavailable)).toBe(true);
  });

  it('is true when PostgreSQL terminates the session', async () => {
    const result = selectValue(sql`pg_terminate_backend(pg_backend_pid())::text`);

    expect(await result.catch(isDatabaseUnavailable)).toBe(true);
  });

  it('is false for a faulty query', async () => {
    expect(await selectValue(sql`1 / 0`).catch(isDatabaseUnavailable)).toBe(false);
  });
});

describe('migrateDatabase', () => {
  it('applies each migration once when three servers start together', async () => {
    await sql`drop schema public cascade; create schema public`.execute(testDatabase.database);

    await Promise.all([1, 2, 3].map(() => migrateDatabase(testDatabase.databaseUrl)));

    const appliedNames = sql`(select array_agg(name order by name) from kysely_migration)`;
    expect(await selectValue(appliedNames)).toEqual(Object.keys(migrations));
  });

  it('refuses a database that a later release has migrated', async () => {
    const { database, databaseUrl, dropDatabase } = await createTestDatabase();
    await sql`insert into kysely_migration values ('999-later', '2100-01-01')`.execute(database);

    const result = migrateDatabase(databaseUrl).finally(dropDatabase);

    await expect(result).rejects.toThrow('Cannot migrate the database at DATABASE_URL');
  });
});
