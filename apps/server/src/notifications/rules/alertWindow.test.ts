import { delayTrip, LINE_ALERT } from '../../../test/notifications/commuteFeeds';
import { selectTrip } from '../../../test/notifications/commuteTimetable';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

it('opens exactly leadMin before the scheduled departure', async () => {
  const options = { leadMin: 90 };
  const polls = { '06:29:59': LINE_ALERT, '06:30:00': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ time: '06:30:00' }]);
});

it('is still open at the scheduled arrival', async () => {
  const polls = { '08:30:00': LINE_ALERT };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '08:30:00' }]);
});

it('is closed one second after the scheduled arrival', async () => {
  const polls = { '08:30:01': LINE_ALERT };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it('is not extended by a delay', async () => {
  const polls = { '08:30:01': delayTrip(10) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it('opens on Sunday evening for a Monday trip at 00:30', async () => {
  const options = { ...selectTrip('00:30', 'LW 0030'), daysOfWeek: [1] };
  const polls = { '2026-11-08 22:59': LINE_ALERT, '2026-11-08 23:00': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ time: '2026-11-08 23:00' }]);
});

it("is open on Saturday for Friday's trip at 24:20", async () => {
  const options = { ...selectTrip('24:20', 'LW 2420'), serviceDate: '2026-11-13', daysOfWeek: [5] };
  const polls = { '2026-11-14 00:05': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ body: '00:20 may be affected: Signal problem.' }]);
});

it("stays closed on Monday for Sunday's trip at 24:20", async () => {
  const options = { ...selectTrip('24:20', 'LW 2420'), serviceDate: '2026-11-08', daysOfWeek: [1] };
  const polls = { '00:05': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toEqual([]);
});

it('opens at 06:30 local time on the day that the clocks go back', async () => {
  const options = { serviceDate: '2026-11-01', daysOfWeek: [0] };
  const polls = { '2026-11-01 06:29': LINE_ALERT, '2026-11-01 06:30': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ time: '2026-11-01 06:30' }]);
});

it('opens at 06:30 local time on the day that the clocks go forward', async () => {
  const options = { serviceDate: '2027-03-14', daysOfWeek: [0] };
  const polls = { '2027-03-14 06:29': LINE_ALERT, '2027-03-14 06:30': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ time: '2027-03-14 06:30' }]);
});

it("follows the day's timetable when the trip has moved from schedDepTime", async () => {
  const options = { schedDepTime: '08:02' };
  const polls = { '06:29': LINE_ALERT, '06:30': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ time: '06:30' }]);
});

it('stays closed on a weekday that is not in daysOfWeek', async () => {
  const options = { daysOfWeek: [2, 3, 4, 5] };
  const polls = { '07:40': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toEqual([]);
});

it('admits no disruption when alertsOn is false', async () => {
  const options = { alertsOn: false };
  const polls = { '07:40': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toEqual([]);
});

it('admits no disruption when notificationsOn is false', async () => {
  const options = { notificationsOn: false };
  const polls = { '07:40': LINE_ALERT };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toEqual([]);
});
