import { randomUUID } from 'node:crypto';

import { formatServiceTime } from '@departure-tracker/domain';
import * as fc from 'fast-check';

import { saveInstallation } from '../../src/installations/saveInstallation';
import { createNotificationTask } from '../../src/notifications/createNotificationTask';
import { TransitStore } from '../../src/transit/TransitStore';
import { createFavourite } from '../factories/createFavourite';
import { createInstallationRequest } from '../factories/createInstallationRequest';
import { createSchedule, TEST_REGION } from '../factories/createSchedule';
import { advanceState } from '../factories/createSnapshot';
import { listRows } from '../installations/listRows';
import { createTestDatabase } from '../support/createTestDatabase';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { toInstant } from '../support/torontoTime';
import {
  assignPlatform,
  cancelTrip,
  delayTrip,
  LINE_ALERT,
  NO_DISRUPTION,
  publishAlerts,
  skipStop,
} from './commuteFeeds';
import { COMMUTE_GTFS } from './commuteTimetable';
import { replayFavourite } from './replayPolls';

const RIDER_ARBITRARY = fc.record({
  prefs: fc.record({
    notificationsOn: fc.constantFrom(true, true, true, false),
    guaranteeAlertsOn: fc.boolean(),
    leadMin: fc.constantFrom(30, 60, 90),
  }),
  favourite: fc.record({
    daysOfWeek: fc.constantFrom([1], [1, 2], [1, 3], [2]),
    alertsOn: fc.boolean(),
    departureReminderOn: fc.boolean(),
    platformChangeOn: fc.boolean(),
    accessTimeMin: fc.constantFrom(9, 19),
  }),
});

const FEEDS_ARBITRARY = fc
  .tuple(
    fc.constantFrom(
      NO_DISRUPTION,
      delayTrip(6),
      delayTrip(12),
      delayTrip(20),
      cancelTrip(),
      skipStop('UN'),
    ),
    fc.constantFrom(
      publishAlerts(),
      publishAlerts({ id: 'A' }),
      publishAlerts({ id: 'B', end: toInstant('06:45') }),
    ),
    fc.constantFrom(assignPlatform(null), assignPlatform('1'), assignPlatform('2')),
  )
  .map((feedContents) => Object.assign({}, ...feedContents));

/** Every 10 minutes from 06:00 to 08:50. */
const POLL_TIMES = Array.from({ length: 18 }, (_, index) =>
  formatServiceTime(6 * 3600 + index * 600),
);

let testDatabase;
let clock;
let store;
let task;
let returnedRows;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  clock = new FakeClock(toInstant('05:00'));
  store = new TransitStore(clock);
  store.setSchedule(await createSchedule(COMMUTE_GTFS));
  returnedRows = [];
  const database = testDatabase.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      returnedRows.push(...result.rows);
      return result;
    },
  });
  const { logger } = createTestLogger();
  task = createNotificationTask({
    database,
    store,
    region: TEST_REGION,
    logger,
    onPushesQueued: jest.fn(),
  });
});

afterEach(async () => {
  await task.stop();
  await testDatabase.dropDatabase();
});

async function saveRider({ prefs = {}, favourite = {} } = {}) {
  const credentials = { installId: randomUUID(), secretHash: Buffer.alloc(32) };
  const request = createInstallationRequest({
    prefs: { ...prefs, pushToken: credentials.installId },
    favourites: [createFavourite(favourite)],
  });
  await saveInstallation(testDatabase.database, credentials, request, clock.getNowMs());
  return credentials.installId;
}

async function evaluatePolls(polls) {
  for (const [time, feeds] of Object.entries(polls)) {
    clock.setTime(toInstant(time));
    store.setSnapshot(advanceState(store.getState(), toInstant(time), feeds).snapshot);
    await task.runNow();
  }
}

async function listQueuedBodies(installId) {
  const rows = await listRows(testDatabase.database, 'notificationHistory', { installId });
  return rows.map((row) => row.body).sort();
}

async function listExpectedBodies(polls, { prefs, favourite }) {
  const notifications = await replayFavourite(polls, { ...prefs, ...favourite });
  return notifications.map((notification) => notification.body).sort();
}

it.each([1, 2, 3, 4])(
  'queues for each rider what the rules give for that rider alone, with seed %d',
  async (seed) => {
    const riders = fc.sample(RIDER_ARBITRARY, { seed, numRuns: 20 });
    const feedSamples = fc.sample(FEEDS_ARBITRARY, { seed, numRuns: POLL_TIMES.length });
    const polls = Object.fromEntries(POLL_TIMES.map((time, index) => [time, feedSamples[index]]));
    const expectedBodies = await Promise.all(
      riders.map((rider) => listExpectedBodies(polls, rider)),
    );
    const installIds = [];
    for (const rider of riders) {
      installIds.push(await saveRider(rider));
    }

    await evaluatePolls(polls);

    expect(expectedBodies.flat()).not.toEqual([]);
    expect(await Promise.all(installIds.map(listQueuedBodies))).toEqual(expectedBodies);
  },
);

it('reads no favourite while a disruption that was pushed continues', async () => {
  await saveRider();
  await evaluatePolls({ '07:40': { ...delayTrip(8), ...LINE_ALERT } });
  const rowsOfFirstEvaluation = returnedRows.splice(0);

  await evaluatePolls({
    '07:41': { ...delayTrip(9), ...LINE_ALERT },
    '07:42': { ...delayTrip(17), ...LINE_ALERT },
  });

  expect(rowsOfFirstEvaluation.filter((row) => row.favouriteId)).toHaveLength(1);
  expect(returnedRows.filter((row) => row.favouriteId ?? row.tripKey)).toEqual([]);
});
