import { levels } from 'pino';

import { insertInstallation } from '../factories/insertInstallation';
import { createPushMessage } from './createPushMessage';
import { useOutbox } from './useOutbox';

const outbox = useOutbox();

function listErrorLines() {
  return outbox.logLines.filter(({ level }) => level === levels.values.error);
}

describe('queueing', () => {
  it('skips an installation that has no token', async () => {
    await outbox.updateInstallation({ pushToken: null });

    await outbox.queuePushes({});

    expect(await outbox.listRows()).toEqual([]);
  });

  it('accepts an empty list', async () => {
    await outbox.queuePushes();

    expect(await outbox.listRows()).toEqual([]);
  });

  it('accepts 12,000 pushes, whose values exceed the parameter limit of a statement', async () => {
    await outbox.queuePushes(...Array(12_000).fill({}));

    expect(await outbox.listRows()).toHaveLength(12_000);
  });
});

describe('delivery', () => {
  it("sends a queued push to the installation's token", async () => {
    await outbox.queuePushes({});

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toEqual([createPushMessage({ to: 'token-1' })]);
  });

  it('removes a delivered push from the outbox', async () => {
    await outbox.queuePushes({});

    await outbox.deliverPushes();

    expect(await outbox.listRows()).toEqual([]);
  });

  it.each([
    ['quotes, braces and backslashes', `"{a,b}" \\ '; null`],
    ['NUL', 'a\0b'],
    ['an unpaired surrogate', 'a\ud83db'],
  ])('keeps a body with %s unchanged', async (_description, body) => {
    await outbox.queuePushes({ body });

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toMatchObject([{ body }]);
  });

  it("sends only its own platform's pushes", async () => {
    const installId = await insertInstallation(outbox.database, {
      pushPlatform: 'android',
      pushToken: 'android-token',
    });
    await outbox.queuePushes({}, { installId });

    await outbox.deliverPushes({ platform: 'android' });

    expect(outbox.pushSender.messages).toMatchObject([{ to: 'android-token' }]);
  });

  it('drops and logs a rejected push', async () => {
    outbox.pushSender.setResult({ outcome: 'rejected', reason: 'BadDeviceToken' });
    await outbox.queuePushes({});

    await outbox.deliverPushes();

    expect(await outbox.listRows()).toEqual([]);
    expect(outbox.logLines).toMatchObject([
      { msg: 'Push dropped', reason: 'BadDeviceToken', installId: outbox.installId },
      { msg: 'Pushes are undeliverable' },
    ]);
  });

  it('logs one error for all pushes that wrong credentials lose', async () => {
    outbox.pushSender.setResult({ outcome: 'rejected', reason: 'InvalidProviderToken' });
    await outbox.queuePushes({ collapseId: 'run-1' }, { collapseId: 'run-2' });

    await outbox.deliverPushes();

    expect(listErrorLines()).toMatchObject([{ reason: 'InvalidProviderToken', pushCount: 2 }]);
  });

  it('logs no error for an unregistered token', async () => {
    outbox.pushSender.setResult({ outcome: 'unregistered' });
    await outbox.queuePushes({});

    await outbox.deliverPushes();

    expect(listErrorLines()).toEqual([]);
  });

  it.each([
    ['rejected', 2],
    ['temporaryFailure', 1],
    ['unregistered', 1],
  ])('logs the outcome %s without the token', async (outcome, expectedLineCount) => {
    outbox.pushSender.setResult({ outcome, reason: 'Reason' });
    await outbox.queuePushes({});

    await outbox.deliverPushes();

    expect(outbox.logLines).toHaveLength(expectedLineCount);
    expect(JSON.stringify(outbox.logLines)).not.toContain('token-1');
  });
});

describe('a push that expires at 13:10', () => {
  beforeEach(() => outbox.queuePushes({ expiresAtMs: Date.parse('2026-11-09T13:10:00Z') }));

  it('is sent at 13:09:59', async () => {
    outbox.clock.setTime('2026-11-09T13:09:59Z');

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toHaveLength(1);
  });

  it('is dropped unsent at 13:10', async () => {
    outbox.clock.setTime('2026-11-09T13:10:00Z');

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toEqual([]);
    expect(outbox.logLines).toMatchObject([{ msg: 'Push dropped', reason: 'expired' }]);
  });

  it('is left for another process at 13:09:59 by one without a sender', async () => {
    outbox.clock.setTime('2026-11-09T13:09:59Z');

    await outbox.deliverPushes({ pushSender: undefined });

    expect(await outbox.listRows()).toHaveLength(1);
  });

  it('is removed at 13:10 by a process without a sender', async () => {
    outbox.clock.setTime('2026-11-09T13:10:00Z');

    await outbox.deliverPushes({ pushSender: undefined });

    expect(await outbox.listRows()).toEqual([]);
  });
});
