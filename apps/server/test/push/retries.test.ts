import { MINUTE_MS, SECOND_MS } from '@departure-tracker/domain';

import { insertInstallation } from '../factories/insertInstallation';
import { useOutbox } from './useOutbox';

const UNAVAILABLE = { outcome: 'temporaryFailure', reason: 'ServiceUnavailable' };

const outbox = useOutbox();

/** Runs a delivery every 5 s for 6 minutes, and returns the seconds at which it sent a push. */
async function listAttemptSeconds(result) {
  const attemptSeconds = [];
  for (let elapsedSeconds = 0; elapsedSeconds <= 360; elapsedSeconds += 5) {
    const sendPush = async () => {
      attemptSeconds.push(elapsedSeconds);
      return result;
    };
    await outbox.deliverPushes({ pushSender: { sendPush } });
    outbox.clock.advanceBy(5 * SECOND_MS);
  }
  return attemptSeconds;
}

function failDelivery() {
  return outbox.deliverPushes({ pushSender: { sendPush: async () => UNAVAILABLE } });
}

describe('a temporary failure', () => {
  beforeEach(() => outbox.queuePushes({}));

  it('is retried after 5 s, 15 s and then every 60 s for 5 minutes, across restarts', async () => {
    const attemptSeconds = await listAttemptSeconds(UNAVAILABLE);

    expect(attemptSeconds).toEqual([0, 5, 20, 80, 140, 200, 260]);
  });

  it('is retried after the longer of retryAfterMs and the backoff', async () => {
    const attemptSeconds = await listAttemptSeconds({ ...UNAVAILABLE, retryAfterMs: 30_000 });

    expect(attemptSeconds).toEqual([0, 30, 60, 120, 180, 240]);
  });

  it('is not retried when retryAfterMs exceeds the retry period', async () => {
    const attemptSeconds = await listAttemptSeconds({ ...UNAVAILABLE, retryAfterMs: 1e30 });

    expect(attemptSeconds).toEqual([0]);
  });

  it('is dropped and logged 5 minutes after the first attempt', async () => {
    await failDelivery();
    outbox.clock.advanceBy(5 * MINUTE_MS);

    await outbox.deliverPushes();

    expect(await outbox.listRows()).toEqual([]);
    expect(outbox.logLines.slice(-2)).toMatchObject([
      { msg: 'Push dropped', reason: 'retry period ended' },
      { msg: 'Pushes are undeliverable', pushCount: 1 },
    ]);
  });

  it('is retried although the push was queued 10 minutes before its first attempt', async () => {
    outbox.clock.advanceBy(10 * MINUTE_MS);
    await failDelivery();
    outbox.clock.advanceBy(5 * SECOND_MS);

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toHaveLength(1);
  });

  it('shares one log line with the other failures of its batch and reason', async () => {
    await outbox.queuePushes({ collapseId: 'collapse-2' }, { collapseId: 'collapse-3' });

    await failDelivery();

    expect(outbox.logLines).toMatchObject([{ reason: 'ServiceUnavailable', pushCount: 3 }]);
  });
});

describe('pushes with the same collapse id', () => {
  it('sends the newer push at once and never retries the older', async () => {
    await outbox.queuePushes({ collapseId: 'run-1', body: 'Delayed' });
    await failDelivery();
    await outbox.queuePushes({ collapseId: 'run-1', body: 'Cancelled' });

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toMatchObject([{ body: 'Cancelled' }]);
    expect(await outbox.listRows()).toEqual([]);
  });

  it('does not send the newer push while another process is sending the older', async () => {
    await outbox.queuePushes({ collapseId: 'run-1', body: 'Delayed' });
    const { finishDelivery } = await outbox.startHangingDelivery();
    await outbox.queuePushes({ collapseId: 'run-1', body: 'Cancelled' });

    await outbox.deliverPushes();
    await finishDelivery();

    expect(outbox.pushSender.messages).toEqual([]);
  });

  it('sends both when their installations differ', async () => {
    const installId = await insertInstallation(outbox.database, { pushToken: 'token-2' });
    await outbox.queuePushes({ collapseId: 'run-1' }, { collapseId: 'run-1', installId });

    await outbox.deliverPushes();

    expect(outbox.pushSender.messages).toMatchObject([{ to: 'token-1' }, { to: 'token-2' }]);
  });
});
