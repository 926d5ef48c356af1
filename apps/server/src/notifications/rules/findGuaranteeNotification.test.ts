import { TEST_REGION } from '../../../test/factories/createSchedule';
import { cancelTrip, delayTrip, NO_DISRUPTION } from '../../../test/notifications/commuteFeeds';
import { selectTrip } from '../../../test/notifications/commuteTimetable';
import { replayFavourite } from '../../../test/notifications/replayPolls';

function replayGuarantee(polls, options = {}) {
  return replayFavourite(polls, { alertsOn: false, ...options });
}

it('is not due for an arrival 14 minutes 59 seconds late', async () => {
  const polls = { '08:45': delayTrip(899 / 60) };

  const notifications = await replayGuarantee(polls);

  expect(notifications).toEqual([]);
});

it('is due once for an arrival 15 minutes late', async () => {
  const polls = { '08:45': delayTrip(15), '08:46': delayTrip(15) };

  const notifications = await replayGuarantee(polls);

  expect(notifications).toMatchObject([
    {
      body: '08:00 arrived 15 min late and may qualify for the service guarantee. Claim by 9 December.',
    },
  ]);
});

it('carries the claim link and deadline', async () => {
  const polls = { '08:45': delayTrip(15) };

  const notifications = await replayGuarantee(polls);

  expect(notifications).toMatchObject([
    { claimUrl: TEST_REGION.guarantee.claimUrl, claimDeadline: '2026-12-09' },
  ]);
});

it('is not due for a run predicted 16 minutes late that arrives 13 minutes late', async () => {
  const polls = { '08:40': delayTrip(16), '08:43': delayTrip(13), '08:47': NO_DISRUPTION };

  const notifications = await replayGuarantee(polls);

  expect(notifications).toEqual([]);
});

it('is not due when the feed returns after 30 minutes without the late run', async () => {
  const polls = { '08:25': delayTrip(20), '08:55': NO_DISRUPTION };

  const notifications = await replayGuarantee(polls);

  expect(notifications).toEqual([]);
});

it('waits for the end of an outage', async () => {
  const polls = {
    '08:46': { ...delayTrip(16), failedFeed: 'tripUpdates' },
    '08:50': NO_DISRUPTION,
  };

  const notifications = await replayGuarantee(polls);

  expect(notifications).toMatchObject([{ time: '08:50' }]);
});

it("judges the rider's destination, not the end of the line", async () => {
  const options = { destId: 'CL' };
  const polls = { '08:23': delayTrip(15) };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toMatchObject([{ time: '08:23' }]);
});

it('is due at once for a cancellation', async () => {
  const polls = { '07:40': cancelTrip() };

  const notifications = await replayGuarantee(polls);

  expect(notifications).toMatchObject([
    { body: '08:00 was cancelled and may qualify for the service guarantee. Claim by 9 December.' },
  ]);
});

it('waits for the alert window to open', async () => {
  const options = { leadMin: 90 };
  const polls = { '06:29': cancelTrip(), '06:30': cancelTrip() };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toMatchObject([{ time: '06:30' }]);
});

it('is not due for a cancellation after the rider arrived on time', async () => {
  const options = { destId: 'CL' };
  const polls = { '08:08': delayTrip(0), '08:15': cancelTrip() };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toEqual([]);
});

it('is not due for a mode that the region excludes', async () => {
  const options = selectTrip('09:00', '18 18100');
  const polls = { '08:40': cancelTrip('18100') };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toEqual([]);
});

it("uses the region's threshold", async () => {
  const options = { region: { guarantee: { thresholdMin: 10, modes: ['train'] } } };
  const polls = { '08:40': delayTrip(10) };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toMatchObject([
    { body: '08:00 arrived 10 min late and may qualify for the service guarantee.' },
  ]);
});

it('is not due in a region without a guarantee', async () => {
  const options = { region: { guarantee: undefined } };
  const polls = { '07:40': cancelTrip() };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toEqual([]);
});

it('is not due when guaranteeAlertsOn is false', async () => {
  const options = { guaranteeAlertsOn: false };
  const polls = { '07:40': cancelTrip() };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toEqual([]);
});

it('is not due when notificationsOn is false', async () => {
  const options = { notificationsOn: false };
  const polls = { '07:40': cancelTrip() };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toEqual([]);
});

it('is not due on a weekday that is not in daysOfWeek', async () => {
  const options = { daysOfWeek: [2] };
  const polls = { '07:40': cancelTrip() };

  const notifications = await replayGuarantee(polls, options);

  expect(notifications).toEqual([]);
});
