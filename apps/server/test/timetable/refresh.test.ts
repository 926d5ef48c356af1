import { HOUR_MS, MINUTE_MS } from '@departure-tracker/domain';

import { createGtfsArchive } from '../factories/createGtfsArchive';
import { TEST_REGION } from '../factories/createSchedule';
import { createTestDatabase } from '../support/createTestDatabase';
import { createDeployment, TODAY } from './createDeployment';

let testDatabase;
let deployment;

function createArchive(tripId, period = {}) {
  return createGtfsArchive({
    trips: [{ id: tripId, lineId: 'LW', stops: 'OA 08:00, UN 08:30' }],
    ...period,
  });
}

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

beforeEach(async () => {
  deployment = await createDeployment(testDatabase.databaseUrl, createArchive('old'));
});

afterEach(async () => {
  await deployment.stop();
  await testDatabase.database.deleteFrom('timetables').execute();
});

afterAll(() => testDatabase.dropDatabase());

describe('a new timetable', () => {
  it.each([
    [59, 'old'],
    [60, 'new'],
  ])(
    '%i minutes after the last download, the %s one is served',
    async (minutes, expectedTripId) => {
      const server = await deployment.startProcess();
      deployment.feedSource.setArchive(createArchive('new'));

      await server.runAfter(minutes * MINUTE_MS);

      expect(server.findTripId()).toBe(expectedTripId);
    },
  );

  it('reaches another process within a minute, through the database', async () => {
    const server = await deployment.startProcess();
    deployment.feedSource.setArchive(createArchive('new'));
    await deployment.startProcess();

    await server.runAfter(MINUTE_MS);

    expect(server.findTripId()).toBe('new');
  });

  it("leaves yesterday's runs to the previous timetable, also after a restart", async () => {
    await deployment.startProcess();
    deployment.feedSource.setArchive(createArchive('new', { startDate: TODAY }));
    await deployment.startProcess();

    const server = await deployment.startProcess();

    expect(server.findTripId('2026-11-08')).toBe('old');
  });

  it('is the only one stored once it covers yesterday', async () => {
    const server = await deployment.startProcess();
    deployment.feedSource.setArchive(createArchive('new', { startDate: TODAY }));

    await server.runAfter(HOUR_MS);
    await server.runAfter(24 * HOUR_MS);

    expect(await deployment.listStoredTimetables()).toEqual([{ firstServiceDate: TODAY }]);
  });

  it('is replaced when the operator publishes the previous one again', async () => {
    const server = await deployment.startProcess();
    deployment.feedSource.setArchive(createArchive('new', { startDate: TODAY }));
    await server.runAfter(HOUR_MS);
    deployment.feedSource.setArchive(createArchive('old'));

    await server.runAfter(HOUR_MS);

    expect(server.findTripId()).toBe('old');
  });
});

describe('an unchanged timetable', () => {
  it('keeps the schedule when the operator sends no validators', async () => {
    const fetchTimetable = async () => ({ archive: createArchive('old'), validators: {} });
    const server = await deployment.startProcess({ feedSource: { fetchTimetable } });
    const { schedule } = server.store.getState();

    await server.runAfter(HOUR_MS);

    expect(server.store.getState().schedule).toBe(schedule);
  });

  it('is requested with its stored validators after a restart', async () => {
    const validators = { etag: '"v1"', lastModified: 'Wed, 04 Nov 2026 12:00:00 GMT' };
    const fetchTimetable = jest
      .fn()
      .mockResolvedValueOnce({ archive: deployment.feedSource.archive, validators });
    await deployment.startProcess({ feedSource: { fetchTimetable } });

    await deployment.startProcess({ feedSource: { fetchTimetable } });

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
      const server = await deployment.startProcess();
      const { schedule } = server.store.getState();
      deployment.feedSource.setArchive(archive);

      await server.runAfter(HOUR_MS);

      expect(server.store.getState().schedule).toBe(schedule);
    });

    it('is logged once within the hour', async () => {
      const server = await deployment.startProcess();
      deployment.feedSource.setArchive(archive);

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
    deployment.feedSource.setArchive(corruptArchive);
    const server = await deployment.startProcess();
    deployment.feedSource.setArchive(createArchive('new'));

    await server.runAfter(minutes * MINUTE_MS);

    expect(server.findTripId()).toBe(expectedTripId);
  });
});

describe('an outage', () => {
  it('of the operator leaves a restarted process with the stored timetable', async () => {
    await deployment.startProcess();
    deployment.feedSource.setFailure('timetable');

    const server = await deployment.startProcess();

    expect(server.findTripId()).toBe('old');
  });

  it('of the operator is followed by a download on the next run', async () => {
    deployment.feedSource.setFailure('timetable');
    const server = await deployment.startProcess();
    deployment.feedSource.setFailure('timetable', null);

    await server.runAfter(0);

    expect(server.findTripId()).toBe('old');
  });

  it('of the operator is retried three times within the hour', async () => {
    await deployment.startProcess();
    deployment.feedSource.setFailure('timetable');
    const server = await deployment.startProcess();

    for (let minute = 1; minute <= 10; minute += 1) {
      await server.runAfter(MINUTE_MS);
    }

    expect(server.listErrors()).toHaveLength(1 + 3);
  });

  it('of PostgreSQL does not keep a download from being served', async () => {
    deployment.databaseProxy.disconnect();

    const server = await deployment.startProcess();

    expect(server.findTripId()).toBe('old');
  });

  it('of PostgreSQL only postpones storing the download', async () => {
    deployment.databaseProxy.disconnect();
    const server = await deployment.startProcess();
    deployment.databaseProxy.restore();

    await server.runAfter(MINUTE_MS);

    expect(await deployment.listStoredTimetables()).toHaveLength(1);
  });
});

describe('a change of configuration', () => {
  it('ignores the timetables of another source', async () => {
    await deployment.startProcess({ timetableSource: 'go.zip' });
    deployment.feedSource.setArchive(createArchive('new', { startDate: TODAY }));

    const server = await deployment.startProcess({ timetableSource: 'other.zip' });

    expect(server.findTripId('2026-11-08')).toBeUndefined();
  });

  it('applies a changed region to the stored timetable', async () => {
    await deployment.startProcess();

    const server = await deployment.startProcess({ region: { ...TEST_REGION, hubStopId: 'OA' } });

    expect(server.store.getState().schedule.hubStationId).toBe('OA');
  });

  it('tries only once a stored timetable that does not fit the region', async () => {
    await deployment.startProcess();
    const feedSource = { fetchTimetable: async () => undefined };
    const server = await deployment.startProcess({
      feedSource,
      region: { ...TEST_REGION, hubStopId: 'XX' },
    });

    await server.runAfter(MINUTE_MS);

    expect(server.listErrors()).toEqual([expect.stringContaining('Stored timetable refused')]);
  });

  it('ignores a timetable downloaded before the clock was set back a month', async () => {
    await deployment.startProcess();
    deployment.clock.setTime('2026-10-09T08:00:00-04:00');
    deployment.feedSource.setArchive(createArchive('new', { endDate: '2026-10-31' }));

    const server = await deployment.startProcess();

    expect(server.store.getState().schedule.lastServiceDate).toBe('2026-10-31');
  });
});
