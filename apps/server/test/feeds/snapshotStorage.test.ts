import { inspect } from 'node:util';

import { createEmptySnapshot } from '../../src/realtime/createEmptySnapshot';
import { createSnapshotSaveTask } from '../../src/realtime/createSnapshotSaveTask';
import { restoreSnapshot } from '../../src/realtime/restoreSnapshot';
import { TransitStore } from '../../src/transit/TransitStore';
import { createSchedule } from '../factories/createSchedule';
import { advanceState, createAlert, createDelay, createState } from '../factories/createSnapshot';
import { createTestDatabase } from '../support/createTestDatabase';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { toInstant } from '../support/torontoTime';

let schedule, database, dropDatabase, logger, logLines;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [{ id: '9000', lineId: 'LE', stops: 'UN 08:00, OS 09:00' }],
  });
  ({ database, dropDatabase } = await createTestDatabase());
});

beforeEach(async () => {
  ({ logger, logLines } = createTestLogger());
  await database.deleteFrom('realtimeSnapshots').execute();
});

afterAll(() => dropDatabase());

function createDependencies(time) {
  const clock = new FakeClock(toInstant(time));
  return { database, clock, logger, store: new TransitStore(clock) };
}

function createSnapshotAt(time, feeds?) {
  return createState(schedule, toInstant(time), feeds).snapshot;
}

async function saveSnapshotAt(time, snapshot) {
  const dependencies = createDependencies(time);
  dependencies.store.setSnapshot(snapshot);
  const task = createSnapshotSaveTask(dependencies);
  await task.runNow();
  await task.stop();
}

async function restoreSnapshotAt(time) {
  const dependencies = createDependencies(time);
  await restoreSnapshot(dependencies);
  return dependencies.store.getSnapshot();
}

describe('the stored snapshot', () => {
  it('is restored with the data of every feed', async () => {
    const savedSnapshot = createSnapshotAt('07:50', {
      tripUpdates: [createDelay({ tripId: '9000', delayMin: 8 })],
      vehiclePositions: [{ tripId: '9000', lat: 43.6, lon: -79.4, updatedAtMs: 1 }],
      hubPlatforms: [{ tripNumber: '9000', platform: '5 & 6' }],
      cancellations: [{ tripNumber: '9000', isCancelled: false, skippedStopIds: ['OS'] }],
      alerts: [createAlert({ id: 'M2', parentId: 'M1' })],
    });
    await saveSnapshotAt('07:50', savedSnapshot);

    const snapshot = await restoreSnapshotAt('07:51');

    // V8 deserialises outside Jest's sandbox, where `toEqual` would find another Map class.
    expect(inspect(snapshot, { depth: null })).toBe(inspect(savedSnapshot, { depth: null }));
  });

  it('lets an arrival be observed across a restart of one minute', async () => {
    const tripUpdates = [createDelay({ tripId: '9000', fromStopId: 'OS', delayMin: 16 })];
    await saveSnapshotAt('09:15', createSnapshotAt('09:15', { tripUpdates }));

    const state = advanceState(
      { schedule, snapshot: await restoreSnapshotAt('09:16') },
      toInstant('09:16'),
    );

    const { calls } = state.snapshot.predictionsByRunKey.get('2026-11-09/9000');
    expect(calls[1].isArrivalObserved).toBe(true);
  });

  it.each([
    ['07:50', '07:51'],
    ['07:51', '07:50'],
  ])(
    'is the newer one after snapshots of %s and then %s are saved',
    async (firstTime, secondTime) => {
      await saveSnapshotAt('07:52', createSnapshotAt(firstTime));
      await saveSnapshotAt('07:52', createSnapshotAt(secondTime));

      const { updatedAtMs } = await restoreSnapshotAt('07:53');

      expect(updatedAtMs).toBe(Date.parse(toInstant('07:51')));
    },
  );

  it('is not replaced by a process that has received no response', async () => {
    await saveSnapshotAt('07:50', createSnapshotAt('07:50'));
    await saveSnapshotAt('07:55', createEmptySnapshot(Date.parse(toInstant('07:55'))));

    const { updatedAtMs } = await restoreSnapshotAt('07:56');

    expect(updatedAtMs).toBe(Date.parse(toInstant('07:50')));
  });

  it('is ignored when it is dated in the future', async () => {
    await saveSnapshotAt('17:00', createSnapshotAt('17:00'));

    const { updatedAtMs } = await restoreSnapshotAt('07:50');

    expect(updatedAtMs).toBeNull();
  });

  it('is replaced when it is dated in the future', async () => {
    await saveSnapshotAt('17:00', createSnapshotAt('17:00'));
    await saveSnapshotAt('07:50', createSnapshotAt('07:50'));

    const { updatedAtMs } = await restoreSnapshotAt('07:51');

    expect(updatedAtMs).toBe(Date.parse(toInstant('07:50')));
  });

  it('is ignored when it has another format version', async () => {
    await saveSnapshotAt('07:50', createSnapshotAt('07:50'));
    await database.updateTable('realtimeSnapshots').set({ formatVersion: 0 }).execute();

    const { updatedAtMs } = await restoreSnapshotAt('07:51');

    expect(updatedAtMs).toBeNull();
  });

  it('is logged, and does not prevent a start, when it is corrupt', async () => {
    await saveSnapshotAt('07:50', createSnapshotAt('07:50'));
    await database
      .updateTable('realtimeSnapshots')
      .set({ content: Buffer.from('corrupt') })
      .execute();

    await restoreSnapshotAt('07:51');

    expect(logLines).toMatchObject([{ msg: 'Snapshot restore failed' }]);
  });
});
