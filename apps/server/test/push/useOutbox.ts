import { createPushDeliveryTask } from '../../src/push/createPushDeliveryTask';
import { enqueuePushes } from '../../src/push/enqueuePushes';
import { insertInstallation } from '../factories/insertInstallation';
import { FakePushSender } from '../fakes/FakePushSender';
import { createTestDatabase } from '../support/createTestDatabase';
import { createTestLogger } from '../support/createTestLogger';
import { FakeClock } from '../support/FakeClock';
import { waitUntil } from '../support/waitUntil';
import { createPushMessage, NOW } from './createPushMessage';

/** Gives each test of a file an empty outbox, and one iOS installation whose token is `token-1`. */
export function useOutbox() {
  function createTask(overrides) {
    const { database, pushSender, clock, logger } = outbox;
    const defaults = { database, platform: 'ios', pushSender, clock, logger };
    return createPushDeliveryTask({ ...defaults, ...overrides });
  }

  const outbox = {
    /** Queues one push for each argument, which overrides the fields of the default push. */
    queuePushes(...overrides) {
      const { database, installId, clock } = outbox;
      const pushes = overrides.map((override) => createPushMessage({ installId, ...override }));
      return enqueuePushes(database, pushes, clock.getNowMs());
    },

    /** Runs a new task each time, as a restarted process would. */
    async deliverPushes(overrides = {}) {
      const task = createTask(overrides);
      await task.runNow();
      await task.stop();
    },

    /** Resolves once a task is waiting for its sender, which answers on `finishDelivery`. */
    async startHangingDelivery(overrides = {}) {
      const pushSender = new FakePushSender();
      const resumeResponses = pushSender.pauseResponses();
      const task = createTask({ pushSender, ...overrides });
      const run = task.runNow();
      await waitUntil(() => pushSender.messages.length > 0);

      async function finishDelivery(result = { outcome: 'delivered' }) {
        pushSender.setResult(result);
        resumeResponses();
        await run;
        await task.stop();
      }

      return { task, messages: pushSender.messages, finishDelivery };
    },

    listRows: () => outbox.database.selectFrom('pushOutbox').selectAll().execute(),

    updateInstallation: (columns) =>
      outbox.database.updateTable('installations').set(columns).execute(),
  };

  beforeAll(async () => {
    Object.assign(outbox, await createTestDatabase());
  });

  beforeEach(async () => {
    Object.assign(outbox, {
      ...createTestLogger(),
      clock: new FakeClock(NOW),
      pushSender: new FakePushSender(),
      installId: await insertInstallation(outbox.database),
    });
  });

  afterEach(() => outbox.database.deleteFrom('installations').execute());

  afterAll(() => outbox.dropDatabase());

  return outbox;
}
