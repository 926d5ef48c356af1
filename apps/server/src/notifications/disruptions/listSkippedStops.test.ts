import { skipStop } from '../../../test/notifications/commuteFeeds';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

it('pushes a skipped boarding stop once', async () => {
  const polls = { '07:40': skipStop('OA'), '07:41': skipStop('OA') };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { body: '08:00 not stopping at Oakville. Next: 08:10, arrives 08:40.' },
  ]);
});

it('pushes a skipped alighting stop to a rider on board', async () => {
  const polls = { '08:05': skipStop('UN') };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ body: '08:00 not stopping at Union Station.' }]);
});

it('does not push a skipped stop in between', async () => {
  const polls = { '07:40': skipStop('CL') };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});
