import { createSchedule } from '../../test/factories/createSchedule';
import { createAlert, createDelay } from '../../test/factories/createSnapshot';
import { FakeFeedSource } from '../../test/fakes/FakeFeedSource';
import { createTestLogger } from '../../test/support/createTestLogger';
import { FakeClock } from '../../test/support/FakeClock';
import { toInstant } from '../../test/support/torontoTime';
import { getStaleSinceMs } from '../realtime/getStaleSinceMs';
import { TransitStore } from '../transit/TransitStore';
import { createFeedTasks } from './createFeedTasks';

const START_TIME = toInstant('07:50');
let schedule, clock, feedSource, store, tasks, logLines;

beforeAll(async () => {
  schedule = await createSchedule({
    trips: [{ id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' }],
  });
});

beforeEach(() => {
  jest.useFakeTimers();
  const testLogger = createTestLogger();
  logLines = testLogger.logLines;
  clock = new FakeClock(START_TIME);
  store = new TransitStore(clock);
  feedSource = new FakeFeedSource(undefined, clock);
  feedSource.setFeeds({ tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] });
  tasks = createFeedTasks({ feedSource, store, clock, logger: testLogger.logger });
});

afterEach(async () => {
  await Promise.all(tasks.map((task) => task.stop()));
  jest.useRealTimers();
});

function pollFeeds() {
  return Promise.all(tasks.map((task) => task.runNow()));
}

function getFeedStaleSinceMs(feedName) {
  return getStaleSinceMs(store.getSnapshot(), feedName, clock.getNowMs());
}

/** Makes each request for trip updates wait until it is aborted. */
function blockTripUpdates() {
  feedSource.realtimeFeeds[0].fetchUpdate = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

describe('before a timetable is loaded', () => {
  it('waits without logging an error', async () => {
    await pollFeeds();

    expect(logLines).toEqual([]);
  });

  it('polls as soon as one is loaded', async () => {
    store.setSchedule(schedule);
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getSnapshot().predictionsByRunKey.size).toBe(1);
  });
});

describe('after a successful poll', () => {
  beforeEach(async () => {
    store.setSchedule(schedule);
    await pollFeeds();
    clock.advanceBy(15_000);
  });

  it('keeps the data of a failed feed, and marks it stale since its last response', async () => {
    feedSource.setFailure('tripUpdates');

    await pollFeeds();

    expect(getFeedStaleSinceMs('tripUpdates')).toBe(Date.parse(START_TIME));
    expect(store.getSnapshot().predictionsByRunKey.size).toBe(1);
  });

  it('keeps trip updates current when alerts fail', async () => {
    feedSource.setFailure('alerts');

    await pollFeeds();

    expect(getFeedStaleSinceMs('tripUpdates')).toBeNull();
  });

  it('applies alerts while a request for trip updates hangs', async () => {
    blockTripUpdates();
    feedSource.setFeeds({ alerts: [createAlert()] });

    void pollFeeds();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getSnapshot().alerts).toHaveLength(1);
  });

  it('retries a failed feed after 5, 15 and then 60 seconds', async () => {
    feedSource.setFailure('tripUpdates');

    await pollFeeds();
    await jest.advanceTimersByTimeAsync(5000 + 15_000 + 60_000);

    expect(logLines.map((line) => line.retryDelayMs)).toEqual([5000, 15_000, 60_000, 60_000]);
  });

  it('marks a feed current when a retry succeeds', async () => {
    feedSource.setFailure('tripUpdates');
    await pollFeeds();

    feedSource.setFailure('tripUpdates', null);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getFeedStaleSinceMs('tripUpdates')).toBeNull();
  });

  it('logs a response that is older than the previous one', async () => {
    clock.setTime(toInstant('07:49'));

    await pollFeeds();

    expect(logLines[0].msg).toBe(
      'Ignored a tripUpdates response that is older than the previous one',
    );
  });

  it('does not mark a feed stale when a shutdown aborts its request', async () => {
    blockTripUpdates();
    void pollFeeds();
    await jest.advanceTimersByTimeAsync(0);

    await tasks[0].stop();

    expect(getFeedStaleSinceMs('tripUpdates')).toBeNull();
  });
});
