import {
  cancelTrip,
  delayTrip,
  LINE_ALERT,
  publishAlerts,
} from '../../../test/notifications/commuteFeeds';
import { replaySubscription } from '../../../test/notifications/replayPolls';
import { toInstant } from '../../../test/support/torontoTime';

it('pushes a cancellation without an alternative or a guarantee', async () => {
  const polls = { '07:40': cancelTrip() };

  const notifications = await replaySubscription(polls);

  expect(notifications).toMatchObject([{ body: '08:00 cancelled.' }]);
});

it('pushes disruptions from leadMin before the departure', async () => {
  const options = { leadMin: 90 };
  const polls = { '06:29': LINE_ALERT, '06:30': LINE_ALERT };

  const notifications = await replaySubscription(polls, options);

  expect(notifications).toMatchObject([{ time: '06:30' }]);
});

it('pushes a delay after the scheduled arrival', async () => {
  const polls = { '08:35': delayTrip(30) };

  const notifications = await replaySubscription(polls);

  expect(notifications).toMatchObject([{ body: '08:00 delayed 30 min. Arrives 09:00.' }]);
});

it('pushes an alert that starts while the late run is under way', async () => {
  const polls = {
    '08:35': delayTrip(30),
    '08:40': { ...delayTrip(30), ...publishAlerts({ start: toInstant('08:40') }) },
  };

  const notifications = await replaySubscription(polls);

  expect(notifications).toMatchObject([{ time: '08:35' }, { time: '08:40' }]);
});

it('expires at the observed arrival', async () => {
  const polls = { '08:30': delayTrip(0), '08:31': cancelTrip() };

  const notifications = await replaySubscription(polls);

  expect(notifications).toEqual([]);
});

it('is still active just under 3 hours after the scheduled arrival', async () => {
  const polls = { '11:29:59': delayTrip(240) };

  const notifications = await replaySubscription(polls);

  expect(notifications).toMatchObject([{ time: '11:29:59' }]);
});

it('expires 3 hours after the scheduled arrival', async () => {
  const polls = { '11:30:00': delayTrip(240) };

  const notifications = await replaySubscription(polls);

  expect(notifications).toEqual([]);
});
