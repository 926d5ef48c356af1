import { SECOND_MS } from '@departure-tracker/domain';

import { createDatabase } from '../../src/database/createDatabase';
import { insertInstallation } from '../factories/insertInstallation';
import { startTcpProxy } from '../support/startTcpProxy';
import { useOutbox } from './useOutbox';

const outbox = useOutbox();

describe('while the iOS sender hangs', () => {
  let finishDelivery;

  beforeEach(async () => {
    await outbox.queuePushes({});
    ({ finishDelivery } = await outbox.startHangingDelivery());
  });

  afterEach(() => finishDelivery());

  it('queues another push for the same installation and collapse id', async () => {
    await outbox.queuePushes({});

    expect(await outbox.listRows()).toHaveLength(2);
  });

  it('delivers to Android', async () => {
    const installId = await insertInstallation(outbox.database, {
      pushPlatform: 'android',
      pushToken: 'android-token',
    });
    await outbox.queuePushes({ installId });

    await outbox.deliverPushes({ platform: 'android' });

    expect(outbox.pushSender.messages).toMatchObject([{ to: 'android-token' }]);
  });

  it('holds no lock that a deletion of the installation needs', async () => {
    const lockedRows = await outbox.database
      .selectFrom(['installations', 'pushOutbox'])
      .select('collapseId')
      .forUpdate()
      .noWait()
      .execute();

    expect(lockedRows).toHaveLength(1);
  });

  it('does not retry the push of an installation that is deleted', async () => {
    await outbox.database.deleteFrom('installations').execute();

    await finishDelivery({ outcome: 'temporaryFailure', reason: 'ServiceUnavailable' });

    expect(await outbox.listRows()).toEqual([]);
  });

  it('keeps another process from sending the push 29 s later', async () => {
    outbox.clock.advanceBy(29 * SECOND_MS);

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toEqual([]);
  });
});

it('completes the pushes being sent when stopped, and leaves the rest to the next process', async () => {
  const pushes = Array.from({ length: 1200 }, (_, index) => ({ collapseId: `collapse-${index}` }));
  await outbox.queuePushes(...pushes);
  const { task, messages, finishDelivery } = await outbox.startHangingDelivery();

  await Promise.all([task.stop(), finishDelivery()]);
  await outbox.deliverPushes();

  expect(messages).toHaveLength(500);
  expect(outbox.pushSender.messages).toHaveLength(700);
  expect(await outbox.listRows()).toEqual([]);
});

describe('when the database becomes unreachable before a result is recorded', () => {
  beforeEach(async () => {
    const proxy = await startTcpProxy(outbox.databaseUrl);
    const database = createDatabase(proxy.url);
    await outbox.queuePushes({});
    const { finishDelivery } = await outbox.startHangingDelivery({ database });
    await proxy.close();
    await finishDelivery();
    await database.destroy();
  });

  it('logs the failure', () => {
    expect(outbox.logLines).toMatchObject([{ msg: 'Push delivery to ios failed' }]);
  });

  it('repeats the push once its claim has expired', async () => {
    outbox.clock.advanceBy(30 * SECOND_MS);

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toHaveLength(1);
  });
});
