import { SECOND_MS } from '@departure-tracker/domain';
import { fork } from 'node:child_process';
import { once } from 'node:events';

import { startApnsServer } from '../fakes/startApnsServer';
import { waitUntil } from '../support/waitUntil';
import { useOutbox } from './useOutbox';

const outbox = useOutbox();

describe('delivery processes', () => {
  const children = new Set();
  let apnsServer;

  async function startDeliveryProcess() {
    const child = fork(require.resolve('./deliveryProcess'), {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, DATABASE_URL: outbox.databaseUrl, APNS_BASE_URL: apnsServer.url },
    });
    children.add(child);
    await once(child, 'message');
    return child;
  }

  async function killProcess(child) {
    children.delete(child);
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  afterEach(async () => {
    await Promise.all([...children].map(killProcess));
    await apnsServer.close();
  });

  it('send each of 3,000 pushes once when two share the database', async () => {
    const collapseIds = Array.from({ length: 3000 }, (_, index) => `collapse-${index}`);
    await outbox.queuePushes(...collapseIds.map((collapseId) => ({ collapseId })));
    apnsServer = await startApnsServer();
    await Promise.all([startDeliveryProcess(), startDeliveryProcess()]);

    children.forEach((child) => child.send('deliver'));
    await waitUntil(async () => (await outbox.listRows()).length === 0);

    const sentCollapseIds = apnsServer.requests.map(({ headers }) => headers['apns-collapse-id']);
    expect(sentCollapseIds.toSorted()).toEqual(collapseIds.toSorted());
  });

  it('repeat a push with the same collapse id 30 s after one is killed sending it', async () => {
    await outbox.queuePushes({ collapseId: 'run-1' });
    apnsServer = await startApnsServer({ handleRequest: () => undefined });
    const child = await startDeliveryProcess();
    child.send('deliver');
    const firstRequest = await waitUntil(() => apnsServer.requests[0]);

    await killProcess(child);
    outbox.clock.advanceBy(30 * SECOND_MS);
    await outbox.deliverPushes();

    expect(firstRequest.headers['apns-collapse-id']).toBe('run-1');
    expect(outbox.pushSender.messages).toMatchObject([{ collapseId: 'run-1' }]);
  });
});
