import {
  cancelTrip,
  LISTED_CANCELLATION,
  NO_DISRUPTION,
} from '../../../test/notifications/commuteFeeds';
import { selectTrip } from '../../../test/notifications/commuteTimetable';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

it('pushes a cancellation once', async () => {
  const polls = { '07:40': cancelTrip(), '07:41': cancelTrip() };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ body: '08:00 cancelled. Next: 08:10, arrives 08:40.' }]);
});

it('pushes the cancellation of the second leg', async () => {
  const options = { ...selectTrip('08:00', 'LW 1000', 'LE 9000'), destId: 'PIN' };
  const polls = { '07:40': cancelTrip('9000') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([
    { body: '08:00 cancelled after Union Station. Next: 08:10, arrives 09:25.' },
  ]);
});

it('does not push the cancellation of another run', async () => {
  const polls = { '07:40': cancelTrip('1002') };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it('pushes from the cancellations feed while trip updates are stale', async () => {
  const polls = { '07:40': { ...LISTED_CANCELLATION, failedFeed: 'tripUpdates' } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('does not push from a stale cancellations feed', async () => {
  const polls = { '07:40': { ...LISTED_CANCELLATION, failedFeed: 'cancellations' } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it('pushes the cancellation of the first leg after that of the second', async () => {
  const options = { ...selectTrip('08:00', 'LW 1000', 'LE 9000'), destId: 'PIN' };
  const polls = { '07:40': cancelTrip('9000'), '07:41': cancelTrip('1000') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([
    { time: '07:40' },
    { body: '08:00 cancelled. Next: 08:10, arrives 09:25.' },
  ]);
});

it('ends on a cancellation, after three pushes, when the feed keeps reversing it', async () => {
  const polls = {
    '07:40': cancelTrip(),
    '07:41': NO_DISRUPTION,
    '07:42': cancelTrip(),
    '07:43': NO_DISRUPTION,
    '07:44': cancelTrip(),
  };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { time: '07:40' },
    { time: '07:41' },
    { time: '07:42', body: '08:00 cancelled. Next: 08:10, arrives 08:40.' },
  ]);
});
