import { saveInstallation } from '../../src/installations/saveInstallation';
import { createNotificationTask } from '../../src/notifications/createNotificationTask';
import { createRuleContext } from '../../src/notifications/RuleContext';
import { applyFeedFailure } from '../../src/realtime/applyFeedFailure';
import { TransitStore } from '../../src/transit/TransitStore';
import { createFavourite } from '../factories/createFavourite';
import { createInstallationRequest } from '../factories/createInstallationRequest';
import { createSchedule, TEST_REGION } from '../factories/createSchedule';
import { advanceState } from '../factories/createSnapshot';
import { createTestDatabase } from '../support/createTestDatabase';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { toInstant } from '../support/torontoTime';
import { delayTrip, LINE_ALERT } from './commuteFeeds';
import { COMMUTE_GTFS } from './commuteTimetable';
import { generateSteps } from './generateSteps';
import { NaiveEvaluator } from './NaiveEvaluator';

const INSTALL_ID = '00000000-0000-4000-8000-00000000000a';
const RULE_SETTINGS = {
  guarantee: TEST_REGION.guarantee,
  feedNames: ['tripUpdates', 'cancellations'],
};
/** Train 1000 leaves Oakville at 07:50 instead of 08:00. */
const REVISED_GTFS = {
  trips: [
    ...COMMUTE_GTFS.trips.filter(({ id }) => id !== '1000'),
    { id: '1000', lineId: 'LW', stops: 'OA 07:50, UN 08:20', blockId: 'A' },
  ],
};

let testDatabase;
let clock;
let store;
let tasks;
let returnedRows;
let requestsByInstallId;
let naiveEvaluator;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  clock = new FakeClock(toInstant('03:00'));
  store = new TransitStore(clock);
  store.setSchedule(await createSchedule(COMMUTE_GTFS));
  returnedRows = [];
  requestsByInstallId = new Map();
  naiveEvaluator = new NaiveEvaluator();
});

afterEach(async () => {
  await Promise.all(tasks.map((task) => task.stop()));
  await testDatabase.dropDatabase();
});

/** Each task has its own cache, like a process. Its query results are added to `returnedRows`. */
function createTask() {
  const database = testDatabase.database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      returnedRows.push(...result.rows);
      return result;
    },
  });
  return createNotificationTask({
    database,
    store,
    region: TEST_REGION,
    feedNames: RULE_SETTINGS.feedNames,
    logger: createTestLogger().logger,
    onPushesQueued: jest.fn(),
  });
}

/** Applies each step, and then runs `tasks` and `naiveEvaluator`. */
async function evaluateSteps(steps) {
  for (const { instant, feeds, puts = [], failedFeeds = [] } of steps) {
    clock.setTime(instant);
    for (const [installId, request] of puts) {
      const credentials = { installId, secretHash: Buffer.alloc(32) };
      await saveInstallation(testDatabase.database, credentials, request, clock.getNowMs());
      requestsByInstallId.set(installId, request);
    }
    const { snapshot } = advanceState(store.getState(), instant, feeds);
    store.setSnapshot(failedFeeds.reduce(applyFeedFailure, snapshot));

    await Promise.all(tasks.map((task) => task.runNow()));
    const context = createRuleContext(store.getState(), RULE_SETTINGS);
    naiveEvaluator.evaluateInstallations(requestsByInstallId, context);
  }
}

function formatNotifications(notifications) {
  return notifications
    .map(({ sentAt, installId, favouriteId, serviceDate, body }) =>
      [sentAt.toISOString(), installId, favouriteId, serviceDate, body].join(' '),
    )
    .sort();
}

it.each([1, 2, 3, 4, 5])(
  'queues, from two processes and across a new timetable, what a naive evaluation does (seed %d)',
  async (seed) => {
    const steps = generateSteps(seed);
    const revisionIndex = steps.findIndex(({ instant }) => instant === toInstant('07:00'));
    tasks = [createTask(), createTask()];

    await evaluateSteps(steps.slice(0, revisionIndex));
    store.setSchedule(await createSchedule(REVISED_GTFS));
    await evaluateSteps(steps.slice(revisionIndex));

    const rows = await testDatabase.database
      .selectFrom('notificationHistory')
      .selectAll()
      .execute();
    expect(formatNotifications(rows)).toEqual(formatNotifications(naiveEvaluator.notifications));
    expect(new Set(rows.map(({ kind }) => kind))).toEqual(
      new Set(['disruption', 'guarantee', 'platformChange', 'departureReminder']),
    );
  },
);

it('reads no favourite while a disruption that was pushed continues', async () => {
  const puts = [[INSTALL_ID, createInstallationRequest({ favourites: [createFavourite()] })]];
  tasks = [createTask()];
  await evaluateSteps([
    { instant: toInstant('07:40'), feeds: { ...delayTrip(8), ...LINE_ALERT }, puts },
  ]);
  const rowsOfFirstEvaluation = returnedRows.splice(0);

  await evaluateSteps([
    { instant: toInstant('07:41'), feeds: { ...delayTrip(9), ...LINE_ALERT } },
    { instant: toInstant('07:42'), feeds: { ...delayTrip(17), ...LINE_ALERT } },
  ]);

  expect(rowsOfFirstEvaluation.filter((row) => row.favouriteId)).toHaveLength(1);
  expect(returnedRows.filter((row) => row.favouriteId ?? row.tripKey)).toEqual([]);
});
