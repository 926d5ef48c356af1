import {
  cancelTrip,
  delayTrip,
  LISTED_CANCELLATION,
  NO_DISRUPTION,
} from '../../../test/notifications/commuteFeeds';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

it('pushes the reversal of a cancellation once', async () => {
  const polls = { '07:40': cancelTrip(), '07:41': NO_DISRUPTION, '07:42': NO_DISRUPTION };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { time: '07:40' },
    { body: '08:00 running again. Leaves 08:00, arrives 08:30.' },
  ]);
});

it('sends a reversal and a delay in one push', async () => {
  const polls = { '07:40': cancelTrip(), '07:41': delayTrip(8) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { time: '07:40' },
    {
      body: '08:00 running again, delayed 8 min. Leaves 08:08, arrives 08:38. It may make up time.',
    },
  ]);
});

it('does not push the reversal of a cancellation that was never pushed', async () => {
  const options = { leadMin: 90 };
  const polls = { '06:00': cancelTrip(), '06:30': NO_DISRUPTION };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toEqual([]);
});

it('does not take stale trip updates for a reversal', async () => {
  const polls = { '07:40': cancelTrip(), '07:41': { ...cancelTrip(), failedFeed: 'tripUpdates' } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('does not take a stale cancellations feed for a reversal', async () => {
  const polls = { '07:40': LISTED_CANCELLATION, '07:41': { failedFeed: 'cancellations' } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('waits for trip updates to list a run that should have started at 07:52', async () => {
  const polls = {
    '07:40': LISTED_CANCELLATION,
    '07:53': { cancellations: [] },
    '07:54': delayTrip(2),
  };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }, { time: '07:54' }]);
});
