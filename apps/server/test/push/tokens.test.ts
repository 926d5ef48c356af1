import { useOutbox } from './useOutbox';

const outbox = useOutbox();

async function getStoredToken() {
  const row = await outbox.database.selectFrom('installations').selectAll().executeTakeFirst();
  return row.pushToken;
}

beforeEach(() => outbox.queuePushes({}));

it('sends to a token that was refreshed after the push was queued', async () => {
  await outbox.updateInstallation({ pushToken: 'token-2' });

  await outbox.deliverPushes();

  expect(outbox.pushSender.messages).toMatchObject([{ to: 'token-2' }]);
});

it('drops a push unsent when its token was removed after it was queued', async () => {
  await outbox.updateInstallation({ pushToken: null });

  await outbox.deliverPushes();

  expect(outbox.pushSender.messages).toEqual([]);
  expect(await outbox.listRows()).toEqual([]);
});

it('deletes an unregistered token', async () => {
  outbox.pushSender.setResult({ outcome: 'unregistered' });

  await outbox.deliverPushes();

  expect(await getStoredToken()).toBeNull();
});

it('keeps the token of a rejected push', async () => {
  outbox.pushSender.setResult({ outcome: 'rejected', reason: 'BadDeviceToken' });

  await outbox.deliverPushes();

  expect(await getStoredToken()).toBe('token-1');
});

describe('a token that the service found invalid at 12:00', () => {
  const unregisteredAtMs = Date.parse('2026-11-09T12:00:00Z');

  beforeEach(() => outbox.pushSender.setResult({ outcome: 'unregistered', unregisteredAtMs }));

  it('is deleted when it was registered at 11:59', async () => {
    await outbox.updateInstallation({ pushTokenRegisteredAt: '2026-11-09T11:59:00Z' });

    await outbox.deliverPushes();

    expect(await getStoredToken()).toBeNull();
  });

  it('is kept when it was registered again at 12:01', async () => {
    await outbox.updateInstallation({ pushTokenRegisteredAt: '2026-11-09T12:01:00Z' });

    await outbox.deliverPushes();

    expect(await getStoredToken()).toBe('token-1');
  });
});

describe('while a push to an unregistered token is being sent', () => {
  it('keeps the token when it is registered again', async () => {
    const { finishDelivery } = await outbox.startHangingDelivery();
    await outbox.updateInstallation({
      pushTokenRegisteredAt: new Date(outbox.clock.getNowMs() + 1),
    });

    await finishDelivery({ outcome: 'unregistered' });

    expect(await getStoredToken()).toBe('token-1');
  });

  it('keeps a token that replaces it', async () => {
    const { finishDelivery } = await outbox.startHangingDelivery();
    await outbox.updateInstallation({ pushToken: 'token-2' });

    await finishDelivery({ outcome: 'unregistered' });

    expect(await getStoredToken()).toBe('token-2');
  });
});
