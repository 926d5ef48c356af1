import { FakePushSender } from '../../test/fakes/FakePushSender';
import { sendPushBatch } from './sendPushBatch';

const push = { pushToken: 'token-1', content: {}, expiresAt: new Date('2026-11-09T14:00:00Z') };

it('reports a temporary failure when the sender does not answer within timeoutMs', async () => {
  const pushSender = new FakePushSender();
  pushSender.pauseResponses();

  const attempts = await sendPushBatch(pushSender, [push], 1);

  expect(attempts).toEqual([{ push, outcome: 'temporaryFailure', reason: 'timed out after 1 ms' }]);
});

it("aborts the sender's signal after timeoutMs", async () => {
  const sendPush = jest.fn(() => new Promise(() => undefined));

  await sendPushBatch({ sendPush }, [push], 1);

  expect(sendPush).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ aborted: true }),
  );
});

it("reports a sender's error as a temporary failure of that push alone", async () => {
  const sendPush = jest
    .fn()
    .mockRejectedValueOnce(new Error('read ECONNRESET'))
    .mockResolvedValueOnce({ outcome: 'delivered' });

  const attempts = await sendPushBatch({ sendPush }, [push, push], 10_000);

  expect(attempts).toMatchObject([
    { outcome: 'temporaryFailure', reason: 'read ECONNRESET' },
    { outcome: 'delivered' },
  ]);
});
