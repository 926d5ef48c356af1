import { addDays, DAY_MS } from '@departure-tracker/domain';
import { sql } from 'kysely';

import { createRetentionTask } from '../../src/retention/createRetentionTask';
import { createFavourite } from '../factories/createFavourite';
import { createGtfsArchive } from '../factories/createGtfsArchive';
import { createInstallationClient } from '../installations/createInstallationClient';
import { delayTrip } from '../notifications/commuteFeeds';
import { COMMUTE_GTFS, createArrivalSubscription } from '../notifications/commuteTimetable';
import { pollAndDeliver } from '../notifications/pollAndDeliver';
import { createTestLogger } from '../support/createTestLogger';
import { startTestServer } from '../support/startTestServer';
import { toInstant } from '../support/torontoTime';

let server;
let phone;
let retentionTask;

beforeEach(async () => {
  server = await startTestServer({ now: toInstant('05:00'), gtfs: COMMUTE_GTFS });
  phone = createInstallationClient(server.url);
  const { database, clock } = server;
  retentionTask = createRetentionTask({ database, clock, logger: createTestLogger().logger });
});

afterEach(async () => {
  await retentionTask.stop();
  await server.stop();
});

async function countRows(table) {
  const rows = await server.database.selectFrom(table).selectAll().execute();
  return rows.length;
}

async function countRowsByTable() {
  const tables = await server.database.introspection.getTables();
  const entries = tables.map(async ({ name }) => [name, await countRows(name)]);
  return Object.fromEntries(await Promise.all(entries));
}

describe.each([
  {
    subject: 'a tombstone',
    table: 'installationTombstones',
    dayCount: 1,
    createRow: () => phone.deleteInstallation(),
  },
  {
    subject: 'an installation without a push token',
    table: 'installations',
    dayCount: 30,
    createRow: () =>
      phone.putInstallation({ prefs: { pushToken: null }, favourites: [createFavourite()] }),
  },
  {
    subject: 'an installation without favourites',
    table: 'installations',
    dayCount: 30,
    createRow: () => phone.putInstallation({ favourites: [] }),
  },
  {
    subject: 'an installation that receives pushes',
    table: 'installations',
    dayCount: 365,
    createRow: () => phone.putInstallation({ favourites: [createFavourite()] }),
  },
])('$subject', ({ table, dayCount, createRow }) => {
  it(`is kept at an age of exactly ${dayCount} days`, async () => {
    await createRow();
    server.clock.advanceBy(dayCount * DAY_MS);

    await retentionTask.runNow();

    expect(await countRows(table)).toBe(1);
  });

  it(`is deleted at an age above ${dayCount} days`, async () => {
    await createRow();
    server.clock.advanceBy(dayCount * DAY_MS + 1);

    await retentionTask.runNow();

    expect(await countRows(table)).toBe(0);
  });
});

it('counts the age of an installation from its last PUT, even one that changed nothing', async () => {
  await phone.putInstallation();
  server.clock.advanceBy(20 * DAY_MS);
  await phone.putInstallation();
  server.clock.advanceBy(20 * DAY_MS);

  await retentionTask.runNow();

  expect(await countRows('installations')).toBe(1);
});

it('keeps an installation without favourites until its watched arrival on the 30th day', async () => {
  const subscription = createArrivalSubscription({ schedArr: toInstant('2026-12-09 08:30') });
  await phone.putInstallation({ favourites: [], arrivalSubscriptions: [subscription] });
  server.clock.setTime(toInstant('2026-12-09 08:00'));

  await retentionTask.runNow();

  expect(await countRows('arrivalSubscriptions')).toBe(1);
});

it('deletes more rows than one batch holds', async () => {
  await sql`
    insert into observed_arrivals
    select 'LW', '1000', 'UN', '2026-01-01', generate_series(1, 12000), 0
  `.execute(server.database);

  await retentionTask.runNow();

  expect(await countRows('observedArrivals')).toBe(0);
});

it('keeps every table bounded over 90 days', async () => {
  await phone.putInstallation({
    favourites: [createFavourite({ daysOfWeek: [0, 1, 2, 3, 4, 5, 6] })],
  });

  // Each day adds a timetable, a push, an arrival, and an abandoned and a deleted installation.
  for (let dayIndex = 0; dayIndex < 90; dayIndex += 1) {
    const date = addDays('2026-11-09', dayIndex);
    server.clock.setTime(toInstant(`${date} 05:00`));
    const period = { startDate: date, endDate: addDays(date, 30) };
    server.feedSource.setArchive(createGtfsArchive({ trips: COMMUTE_GTFS.trips, ...period }));
    await server.refreshTimetable();
    await pollAndDeliver(server, `${date} 08:10`, delayTrip(8));
    await createInstallationClient(server.url).putInstallation({
      prefs: { pushToken: null },
      arrivalSubscriptions: [createArrivalSubscription({ schedArr: toInstant(`${date} 08:30`) })],
    });
    await createInstallationClient(server.url).deleteInstallation();
    server.clock.setTime(toInstant(`${date} 11:00`));
    await retentionTask.runNow();
  }
  // The shutdown saves the snapshot.
  await server.restart();

  expect(await countRowsByTable()).toEqual({
    installations: 31,
    installation_tombstones: 1,
    favourites: 1,
    arrival_subscriptions: 1,
    notification_log: 2,
    notification_history: 30,
    observed_arrivals: 61,
    push_outbox: 0,
    // Today's, yesterday's, and the initial one, which alone covers the end of March.
    timetables: 3,
    realtime_snapshots: 1,
    weather_observations: 0,
  });
}, 180_000);
