import { HOUR_MS, MINUTE_MS } from '@departure-tracker/domain';

import { createDatabase } from '../../src/database/createDatabase';
import { createTimetableTask } from '../../src/timetable/createTimetableTask';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { TransitStore } from '../../src/transit/TransitStore';
import { createGtfsArchive } from '../factories/createGtfsArchive';
import { TEST_REGION } from '../factories/createSchedule';
import { FakeFeedSource } from '../fakes/FakeFeedSource';
import { createTestDatabase } from '../support/createTestDatabase';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { startTcpProxy } from '../support/startTcpProxy';

const TODAY = '2026-11-09';

let testDatabase;
let databaseProxy;
let database;
let clock;
let operator;
let tasks;

function createArchive(tripId, period = {}) {
  return createGtfsArchive({
    trips: [{ id: tripId, lineId: 'LW', stops: 'OA 08:00, UN 08:30' }],
    ...period,
  });
}

/** Starts the timetable task of one server process, and waits for its first run. */
async function startProcess(overrides = {}) {
  const store = new TransitStore(clock);
  const { logger, logLines } = createTestLogger();
  const task = createTimetableTask({
    database,
    feedSource: operator,
    timetableSource: 'go.zip',
    store,
    region: TEST_REGION,
    parseTimetable,
    clock,
    logger,
    ...overrides,
  });
  tasks.push(task);
  await task.runNow();
  return {
    store,
    findTripId: (date = TODAY) => store.findState()?.schedule.findServiceDay(date)?.runs[0].trip.id,
    listErrors: () =>
      logLines.filter(({ err }) => err).map(({ msg, err }) => `${msg}: ${err.message}`),
    runAfter: (durationMs) => {
      clock.advanceBy(durationMs);
      return task.runNow();
    },
  };
}

function listStoredTimetables() {
  return database.selectFrom('timetables').select('firstServiceDate').execute();
}

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  databaseProxy = await startTcpProxy(testDatabase.databaseUrl);
});

beforeEach(() => {
  database = createDatabase(databaseProxy.url);
  clock = new FakeClock(`${TODAY}T08:00:00-05:00`);
  operator = new FakeFeedSource(createArchive('old'), clock);
  tasks = [];
});

afterEach(async () => {
  await Promise.all(tasks.map((task) => task.stop()));
  await database.destroy();
  databaseProxy.restore();
  await testDatabase.database.deleteFrom('timetables').execute();
});

afterAll(async () => {
  await databaseProxy.close();
  await testDatabase.dropDatabase();
});

describe('a new timetable', () => {
  it.each([
    [59, 'old'],
    [60, 'new'],
  ])(
    '%i minutes after the last download, the %s one is served',
    async (minutes, expectedTripId) => {
      const server = await startProcess();
      operator.setArchive(createArchive('new'));

      await server.runAfter(minutes * MINUTE_MS);

      expect(server.findTripId()).toBe(expectedTripId);
    },
  );

  it('reaches another process within a minute, through the database', async () => {
    const server = await startProcess();
    operator.setArchive(createArchive('new'));
    await startProcess();

    await server.runAfter(MINUTE_MS);

    expect(server.findTripId()).toBe('new');
  });

  it("leaves yesterday's runs to the previous timetable, also after a restart", async () => {
    await startProcess();
    operator.setArchive(createArchive('new', { startDate: TODAY }));
    await startProcess();

    const server = await startProcess();

    expect(server.findTripId('2026-11-08')).toBe('old');
  });

  it('is the only one stored once it covers yesterday', async () => {
    const server = await startProcess();
    operator.setArchive(createArchive('new', { startDate: TODAY }));

    await server.runAfter(HOUR_MS);
    await server.runAfter(24 * HOUR_MS);

    expect(await listStoredTimetables()).toEqual([{ firstServiceDate: TODAY }]);
  });

  it('is replaced when the operator publishes the previous one again', async () => {
    const server = await startProcess();
    operator.setArchive(createArchive('new', { startDate: TODAY }));
    await server.runAfter(HOUR_MS);
    operator.setArchive(createArchive('old'));

    await server.runAfter(HOUR_MS);

    expect(server.findTripId()).toBe('old');
  });
});

describe('an unchanged timetable', () => {
  it('keeps the schedule when the operator sends no validators', async () => {
    const fetchTimetable = async () => ({ archive: createArchive('old'), validators: {} });
    const server = await startProcess({ feedSource: { fetchTimetable } });
    const { schedule } = server.store.getState();

    await server.runAfter(HOUR_MS);

    expect(server.store.getState().schedule).toBe(schedule);
  });

  it('is requested with its stored validators after a restart', async () => {
    const validators = { etag: '"v1"', lastModified: 'Wed, 04 Nov 2026 12:00:00 GMT' };
    const fetchTimetable = jest
      .fn()
      .mockResolvedValueOnce({ archive: operator.archive, validators });
    await startProcess({ feedSource: { fetchTimetable } });

    await startProcess({ feedSource: { fetchTimetable } });

    expect(fetchTimetable).toHaveBeenLastCalledWith(validators, expect.any(AbortSignal));
  });
});

describe('a refused download', () => {
  const corruptArchive = Buffer.from('<html>');

  describe.each([
    ['corrupt', corruptArchive, 'The archive cannot be read'],
    ['empty', createGtfsArchive({ trips: [] }), 'The timetable is empty'],
    ['expired', createArchive('new', { endDate: '2026-11-08' }), 'The timetable expired'],
  ])('that is %s', (_, archive, expectedReason) => {
    it('does not replace the schedule', async () => {
      const server = await startProcess();
      const { schedule } = server.store.getState();
      operator.setArchive(archive);

      await server.runAfter(HOUR_MS);

      expect(server.store.getState().schedule).toBe(schedule);
    });

    it('is logged once within the hour', async () => {
      const server = await startProcess();
      operator.setArchive(archive);

      await server.runAfter(HOUR_MS);
      await server.runAfter(59 * MINUTE_MS);

      expect(server.listErrors()).toEqual([
        expect.stringContaining(`Downloaded timetable refused: ${expectedReason}`),
      ]);
    });
  });

  it.each([
    [4, undefined],
    [5, 'new'],
  ])('leaves a new server, %i minutes later, with the trip %s', async (minutes, expectedTripId) => {
    operator.setArchive(corruptArchive);
    const server = await startProcess();
    operator.setArchive(createArchive('new'));

    await server.runAfter(minutes * MINUTE_MS);

    expect(server.findTripId()).toBe(expectedTripId);
  });
});

describe('an outage', () => {
  it('of the operator leaves a restarted process with the stored timetable', async () => {
    await startProcess();
    operator.setFailure('timetable');

    const server = await startProcess();

    expect(server.findTripId()).toBe('old');
  });

  it('of the operator is followed by a download on the next run', async () => {
    operator.setFailure('timetable');
    const server = await startProcess();
    operator.setFailure('timetable', null);

    await server.runAfter(0);

    expect(server.findTripId()).toBe('old');
  });

  it('of PostgreSQL does not keep a download from being served', async () => {
    databaseProxy.disconnect();

    const server = await startProcess();

    expect(server.findTripId()).toBe('old');
  });

  it('of PostgreSQL only postpones storing the download', async () => {
    databaseProxy.disconnect();
    const server = await startProcess();
    databaseProxy.restore();

    await server.runAfter(MINUTE_MS);

    expect(await listStoredTimetables()).toHaveLength(1);
  });
});

describe('a change of configuration', () => {
  it('ignores the timetables of another source', async () => {
    await startProcess({ timetableSource: 'go.zip' });
    operator.setArchive(createArchive('new', { startDate: TODAY }));

    const server = await startProcess({ timetableSource: 'other.zip' });

    expect(server.findTripId('2026-11-08')).toBeUndefined();
  });

  it('applies a changed region to the stored timetable', async () => {
    await startProcess();

    const server = await startProcess({ region: { ...TEST_REGION, hubStopId: 'OA' } });

    expect(server.store.getState().schedule.hubStationId).toBe('OA');
  });

  it('tries only once a stored timetable that does not fit the region', async () => {
    await startProcess();
    const feedSource = { fetchTimetable: async () => undefined };
    const server = await startProcess({ feedSource, region: { ...TEST_REGION, hubStopId: 'XX' } });

    await server.runAfter(MINUTE_MS);

    expect(server.listErrors()).toEqual([expect.stringContaining('Stored timetable refused')]);
  });

  it('ignores a timetable downloaded before the clock was set back a month', async () => {
    await startProcess();
    clock.setTime('2026-10-09T08:00:00-04:00');
    operator.setArchive(createArchive('new', { endDate: '2026-10-31' }));

    const server = await startProcess();

    expect(server.store.getState().schedule.lastServiceDate).toBe('2026-10-31');
  });
});
