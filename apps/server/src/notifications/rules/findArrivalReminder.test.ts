import { cancelTrip, delayTrip, NO_DISRUPTION } from '../../../test/notifications/commuteFeeds';
import { replaySubscription } from '../../../test/notifications/replayPolls';

it('is due once, reminderLeadMin before the predicted arrival', async () => {
  const options = { reminderLeadMin: 15 };
  const polls = { '08:17:59': delayTrip(3), '08:18': delayTrip(3), '08:19': delayTrip(3) };

  const notifications = await replaySubscription(polls, options);

  expect(notifications).toMatchObject([{ time: '08:18', body: '08:00 arrives at 08:33.' }]);
});

it('uses the scheduled time without a prediction, and says so', async () => {
  const polls = { '08:15': NO_DISRUPTION };

  const notifications = await replaySubscription(polls);

  expect(notifications).toMatchObject([
    { body: '08:00 is due at 08:30. Live times are unavailable, so this is the last known time.' },
  ]);
});

it('uses the last known time during an outage, and says so', async () => {
  const polls = { '08:25': { ...delayTrip(10), failedFeed: 'tripUpdates' } };

  const notifications = await replaySubscription(polls);

  expect(notifications).toMatchObject([
    { body: '08:00 is due at 08:40. Live times are unavailable, so this is the last known time.' },
  ]);
});

it('labels an estimate', async () => {
  const options = {
    journeyReference: { tripId: '9000', serviceDate: '2026-11-09' },
    reminderLeadMin: 60,
  };
  const polls = { '08:30': delayTrip(20, '1000') };

  const notifications = await replaySubscription(polls, options);

  expect(notifications).toMatchObject([{ body: '08:35 is estimated to arrive at 09:30.' }]);
});

it('is not due for a cancelled run', async () => {
  const polls = { '08:15': cancelTrip() };

  const notifications = await replaySubscription(polls);

  expect(notifications).toMatchObject([{ kind: 'disruption' }]);
});

it('is not due after the arrival', async () => {
  const polls = { '08:30': NO_DISRUPTION };

  const notifications = await replaySubscription(polls);

  expect(notifications).toEqual([]);
});
