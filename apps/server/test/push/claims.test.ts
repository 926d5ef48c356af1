import { claimPushes } from '../../src/push/claimPushes';
import { useOutbox } from './useOutbox';

const outbox = useOutbox();

it('does not claim a push that expired after it was listed', async () => {
  await outbox.queuePushes({ expiresAtMs: Date.parse('2026-11-09T13:10:00Z') });
  const [{ id }] = await outbox.listRows();

  const pushes = await claimPushes(outbox.database, [id], Date.parse('2026-11-09T13:10:00Z'));

  expect(pushes).toEqual([]);
});

it('does not claim a push that another process scheduled for a retry after it was listed', async () => {
  await outbox.queuePushes({});
  const [{ id }] = await outbox.listRows();
  outbox.pushSender.setResult({ outcome: 'temporaryFailure', reason: 'ServiceUnavailable' });
  await outbox.deliverPushes();

  const pushes = await claimPushes(outbox.database, [id], outbox.clock.getNowMs());

  expect(pushes).toEqual([]);
});

it('skips a row that another transaction has locked', async () => {
  await outbox.queuePushes({ collapseId: 'locked' }, { collapseId: 'unlocked' });

  await outbox.database.transaction().execute(async (transaction) => {
    const lockedRow = transaction.selectFrom('pushOutbox').where('collapseId', '=', 'locked');
    await lockedRow.select('id').forUpdate().execute();
    await outbox.deliverPushes();
  });

  expect(outbox.pushSender.messages).toMatchObject([{ collapseId: 'unlocked' }]);
});
