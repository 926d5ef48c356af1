import { registerDevRoutes } from '../../dev/registerDevRoutes';
import { ScenarioFeedSource } from '../../dev/scenario/ScenarioFeedSource';
import { createFeedTasks } from '../../src/feeds/createFeedTasks';
import { createHttpServer } from '../../src/http/createHttpServer';
import { getStaleSinceMs } from '../../src/realtime/getStaleSinceMs';
import { buildTripRun } from '../../src/runs/buildTripRun';
import { TransitStore } from '../../src/transit/TransitStore';
import { createSchedule } from '../factories/createSchedule';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { toInstant } from '../support/torontoTime';

const clock = new FakeClock(toInstant('07:00'));
let server, store, tasks;

beforeEach(async () => {
  const { logger } = createTestLogger();
  const feedSource = new ScenarioFeedSource();
  store = new TransitStore(clock);
  tasks = createFeedTasks({ feedSource, store, clock, logger });
  store.setSchedule(
    await createSchedule({
      trips: [{ id: '9000', lineId: 'LE', stops: 'UN 08:00, SC 08:15, OS 09:00' }],
    }),
  );
  server = await createHttpServer({ logger });
  const pollFeeds = () => Promise.all(tasks.map((task) => task.runNow()));
  registerDevRoutes(server, { feedSource, store, pollFeeds });
});

afterEach(() => Promise.all([server.close(), ...tasks.map((task) => task.stop())]));

function postInjection(url, body?) {
  return server.inject({ method: 'POST', url, body });
}

function getTripRun() {
  const state = store.getState();
  return buildTripRun(state.schedule.findServiceDay('2026-11-09').findRun('9000'), state);
}

describe('the /dev routes', () => {
  it('delay a run', async () => {
    await postInjection('/dev/delay', { tripNumber: '9000', delayMin: 8 });

    expect(getTripRun()).toMatchObject({ status: 'delayed', delayMin: 8 });
  });

  it('cancel a run', async () => {
    await postInjection('/dev/cancellation', { tripNumber: '9000' });

    expect(getTripRun().status).toBe('cancelled');
  });

  it('assign a platform at the hub by default', async () => {
    await postInjection('/dev/platform', { tripNumber: '9000', platform: '7' });

    expect(getTripRun().stops[0].platform).toBe('7');
  });

  it('assign a platform at another station without waiting for its turn', async () => {
    await postInjection('/dev/platform', { tripNumber: '9000', platform: '7', stationId: 'SC' });

    expect(getTripRun().stops[1].platform).toBe('7');
  });

  it('add an alert', async () => {
    await postInjection('/dev/alert', { header: 'Bridge closed', lineIds: ['LE'] });

    expect(store.getSnapshot().alerts.at(-1)).toMatchObject({
      header: 'Bridge closed',
      selectors: [{ lineIds: ['LE'] }],
    });
  });

  it('start an outage', async () => {
    await postInjection('/dev/outage', { isActive: true });

    expect(getStaleSinceMs(store.getSnapshot(), 'tripUpdates', clock.getNowMs())).toBe(
      clock.getNowMs(),
    );
  });

  it('remove the injections on reset', async () => {
    await postInjection('/dev/cancellation', { tripNumber: '9000' });

    await postInjection('/dev/reset');

    expect(getTripRun().status).toBe('scheduled');
  });

  it.each([
    ['/dev/delay', { tripNumber: 'unknown', delayMin: 8 }],
    ['/dev/platform', { tripNumber: '9000', platform: '7', stationId: 'unknown' }],
    ['/dev/alert', { header: 'Bridge closed', lineIds: ['unknown'] }],
  ])('answer %s %j with a 404 that names the value', async (url, body) => {
    const response = await postInjection(url, body);

    expect(response.statusCode).toBe(404);
    expect(response.json().message).toContain('"unknown"');
  });
});
