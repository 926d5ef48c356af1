import {
  cancelTrip,
  delayTrip,
  NO_DISRUPTION,
  skipStop,
} from '../../../test/notifications/commuteFeeds';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

function replayReminder(polls, options = {}) {
  return replayDisruptions(polls, { alertsOn: false, departureReminderOn: true, ...options });
}

it('is due once, at the leave time', async () => {
  const options = { accessTimeMin: 15 };
  const polls = { '07:43:59': NO_DISRUPTION, '07:44': NO_DISRUPTION, '07:45': NO_DISRUPTION };

  const notifications = await replayReminder(polls, options);

  expect(notifications).toMatchObject([{ time: '07:44', body: 'Leave now for the 08:00.' }]);
});

it('is not due when departureReminderOn is false', async () => {
  const options = { departureReminderOn: false };
  const polls = { '07:44': NO_DISRUPTION };

  const notifications = await replayReminder(polls, options);

  expect(notifications).toEqual([]);
});

it('is due before the alert window opens', async () => {
  const options = { accessTimeMin: 60, leadMin: 30 };
  const polls = { '06:59': NO_DISRUPTION };

  const notifications = await replayReminder(polls, options);

  expect(notifications).toMatchObject([{ time: '06:59' }]);
});

it('is not postponed by a delay', async () => {
  const polls = { '07:44': delayTrip(10) };

  const notifications = await replayReminder(polls);

  expect(notifications).toMatchObject([
    { body: 'Leave now for the 08:00. It is delayed 10 min but may make up time.' },
  ]);
});

it('is due during an outage, without the stale delay', async () => {
  const polls = { '07:44': { ...delayTrip(10), failedFeed: 'tripUpdates' } };

  const notifications = await replayReminder(polls);

  expect(notifications).toMatchObject([{ body: 'Leave now for the 08:00.' }]);
});

it('is due earlier for a run that is early', async () => {
  const polls = { '07:42': delayTrip(-2) };

  const notifications = await replayReminder(polls);

  expect(notifications).toMatchObject([{ time: '07:42' }]);
});

it('is due at once when an early prediction moves the leave time 4 minutes into the past', async () => {
  const polls = { '07:42': NO_DISRUPTION, '07:43': delayTrip(-5) };

  const notifications = await replayReminder(polls);

  expect(notifications).toMatchObject([{ time: '07:43' }]);
});

it('is still due 2 minutes after the leave time', async () => {
  const polls = { '07:46:00': NO_DISRUPTION };

  const notifications = await replayReminder(polls);

  expect(notifications).toMatchObject([{ time: '07:46:00' }]);
});

it('is not due more than 2 minutes after the leave time', async () => {
  const polls = { '07:46:01': NO_DISRUPTION };

  const notifications = await replayReminder(polls);

  expect(notifications).toEqual([]);
});

it('is not due for a run last known to be cancelled', async () => {
  const polls = { '07:44': { ...cancelTrip(), failedFeed: 'tripUpdates' } };

  const notifications = await replayReminder(polls);

  expect(notifications).toEqual([]);
});

it('is not due for a run that skips the boarding stop', async () => {
  const polls = { '07:44': skipStop('OA') };

  const notifications = await replayReminder(polls);

  expect(notifications).toEqual([]);
});
