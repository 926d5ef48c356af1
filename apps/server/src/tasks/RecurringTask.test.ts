import { once } from 'node:events';

import { createTestLogger } from '../../test/support/createTestLogger';
import { RecurringTask } from './RecurringTask';

function createTask(runTask, intervalMs = 1000) {
  const { logger, logLines } = createTestLogger();
  const startTimesMs = [];
  const task = new RecurringTask({
    name: 'Import',
    intervalMs,
    logger,
    runTask: (signal) => {
      startTimesMs.push(Date.now());
      return runTask(signal);
    },
  });
  return { task, startTimesMs, logLines };
}

const runFor300Ms = () => new Promise((resolve) => setTimeout(resolve, 300));
const failRun = () => Promise.reject(new Error('HTTP 500'));
const failOnAbort = (signal) => once(signal, 'abort').then(failRun);

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('does not run before runNow is called', async () => {
  const { startTimesMs } = createTask(runFor300Ms);

  await jest.advanceTimersByTimeAsync(5000);

  expect(startTimesMs).toEqual([]);
});

it('counts intervalMs from the end of each run', async () => {
  const { task, startTimesMs } = createTask(runFor300Ms, 1000);

  task.runNow();
  await jest.advanceTimersByTimeAsync(3000);

  expect(startTimesMs).toEqual([0, 1300, 2600]);
});

it('queues one further run for any number of calls during a run', async () => {
  const { task, startTimesMs } = createTask(runFor300Ms, 1000);
  task.runNow();
  await jest.advanceTimersByTimeAsync(100);

  task.runNow();
  task.runNow();
  await jest.advanceTimersByTimeAsync(1500);

  expect(startTimesMs).toEqual([0, 300, 1600]);
});

it('retries after 5 s, 15 s and then every 60 s', async () => {
  const { task, startTimesMs } = createTask(failRun);

  task.runNow();
  await jest.advanceTimersByTimeAsync(140_000);

  expect(startTimesMs).toEqual([0, 5000, 20_000, 80_000, 140_000]);
});

it('resets the backoff after a successful run', async () => {
  const runTask = jest.fn(failRun).mockImplementationOnce(failRun).mockResolvedValueOnce(undefined);
  const { task, logLines } = createTask(runTask);

  await task.runNow();
  await task.runNow();
  await task.runNow();

  expect(logLines).toMatchObject([{ retryDelayMs: 5000 }, { retryDelayMs: 5000 }]);
});

it('runs ahead of intervalMs on requestRun', async () => {
  const { task, startTimesMs } = createTask(runFor300Ms, 1000);
  task.runNow();
  await jest.advanceTimersByTimeAsync(500);

  task.requestRun();
  await jest.advanceTimersByTimeAsync(100);

  expect(startTimesMs).toEqual([0, 500]);
});

it('ignores requestRun during the backoff', async () => {
  const { task, startTimesMs } = createTask(failRun);
  await task.runNow();

  task.requestRun();
  await jest.advanceTimersByTimeAsync(5000);

  expect(startTimesMs).toEqual([0, 5000]);
});

it('logs a failure with the task name and the cause', async () => {
  const { task, logLines } = createTask(failRun);

  await task.runNow();

  expect(logLines).toMatchObject([{ msg: 'Import failed', err: { message: 'HTTP 500' } }]);
});

it('waits for the current run when stopped', async () => {
  const { task } = createTask(runFor300Ms);
  task.runNow();
  await jest.advanceTimersByTimeAsync(100);

  const stopTimeMs = task.stop().then(() => Date.now());
  await jest.advanceTimersByTimeAsync(1000);

  expect(await stopTimeMs).toBe(300);
});

it('does not log a run that fails because stop aborted it', async () => {
  const { task, logLines } = createTask(failOnAbort);
  task.runNow();
  await jest.advanceTimersByTimeAsync(100);

  await task.stop();

  expect(logLines).toEqual([]);
});

it('leaves no timer after stop', async () => {
  const { task } = createTask(() => Promise.resolve());
  await task.runNow();

  await task.stop();

  expect(jest.getTimerCount()).toBe(0);
});

it('ignores runNow after stop', async () => {
  const { task, startTimesMs } = createTask(runFor300Ms);
  await task.stop();

  await task.runNow();

  expect(startTimesMs).toEqual([]);
});
