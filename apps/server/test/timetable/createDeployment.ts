import { createDatabase } from '../../src/database/createDatabase';
import { createTimetableTask } from '../../src/timetable/createTimetableTask';
import { parseTimetable } from '../../src/timetable/parseTimetable';
import { TransitStore } from '../../src/transit/TransitStore';
import { TEST_REGION } from '../factories/createSchedule';
import { FakeFeedSource } from '../fakes/FakeFeedSource';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { startTcpProxy } from '../support/startTcpProxy';
import { toInstant } from '../support/torontoTime';

export const TODAY = '2026-11-09';

/** Runs timetable tasks that share a database, a clock and an operator who publishes `archive`. */
export async function createDeployment(databaseUrl, archive) {
  const databaseProxy = await startTcpProxy(databaseUrl);
  const database = createDatabase(databaseProxy.url);
  const clock = new FakeClock(toInstant('08:00', TODAY));
  const feedSource = new FakeFeedSource(archive, clock);
  const tasks = [];

  /** Starts the timetable task of one server process, and waits for its first run. */
  async function startProcess(overrides = {}) {
    const store = new TransitStore(clock);
    const { logger, logLines } = createTestLogger();
    const task = createTimetableTask({
      database,
      feedSource,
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
      findTripId: (date = TODAY) =>
        store.findState()?.schedule.findServiceDay(date)?.runs[0].trip.id,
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

  async function stop() {
    await Promise.all(tasks.map((task) => task.stop()));
    await database.destroy();
    await databaseProxy.close();
  }

  return { clock, feedSource, databaseProxy, startProcess, listStoredTimetables, stop };
}
