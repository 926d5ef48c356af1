import {
  cancelTrip,
  delayTrip,
  LINE_ALERT,
  publishAlerts,
} from '../../../test/notifications/commuteFeeds';
import { selectTrip } from '../../../test/notifications/commuteTimetable';
import { replayDisruptions } from '../../../test/notifications/replayPolls';
import { toInstant } from '../../../test/support/torontoTime';

it('pushes a warning once', async () => {
  const polls = { '07:40': LINE_ALERT, '07:41': LINE_ALERT };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ body: '08:00 may be affected: Signal problem.' }]);
});

it('pushes a severe alert', async () => {
  const polls = { '07:40': publishAlerts({ severity: 'severe' }) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('does not push an info alert', async () => {
  const polls = { '07:40': publishAlerts({ severity: 'info' }) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it("does not push an alert for a station outside the rider's section", async () => {
  const polls = { '07:40': publishAlerts({ lineIds: ['LW'], stationIds: ['BO'] }) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it("pushes an alert that names both of the rider's stops once", async () => {
  const polls = { '07:40': publishAlerts({ stationIds: ['OA', 'UN'] }) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ body: '08:00 may be affected: Signal problem.' }]);
});

it('does not push an alert that starts after the alert window', async () => {
  const polls = { '07:40': publishAlerts({ start: toInstant('08:31') }) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it('pushes an alert that starts later within the alert window', async () => {
  const polls = { '07:40': publishAlerts({ start: toInstant('08:30') }) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('does not push from a stale alerts feed', async () => {
  const polls = { '07:40': { ...LINE_ALERT, failedFeed: 'alerts' } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it('pushes an alert while trip updates are stale', async () => {
  const polls = { '07:40': { ...LINE_ALERT, failedFeed: 'tripUpdates' } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('does not push an alert that names a run already pushed as cancelled', async () => {
  const polls = {
    '07:40': cancelTrip(),
    '07:41': { ...cancelTrip(), ...publishAlerts({ tripIds: ['1000'] }) },
  };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('does not push an alert that names a run already pushed as delayed', async () => {
  const polls = {
    '07:40': delayTrip(8),
    '07:41': { ...delayTrip(8), ...publishAlerts({ tripIds: ['1000'] }) },
  };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('pushes an alert for the whole line after a delay', async () => {
  const polls = { '07:40': delayTrip(8), '07:41': { ...delayTrip(8), ...LINE_ALERT } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }, { time: '07:41' }]);
});

it('pushes an alert that names the second leg after a delay of the first', async () => {
  const options = { ...selectTrip('08:00', 'LW 1000', 'LE 9002'), destId: 'PIN' };
  const polls = {
    '07:40': delayTrip(6, '1000'),
    '07:41': { ...delayTrip(6, '1000'), ...publishAlerts({ tripIds: ['9002'] }) },
  };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ time: '07:40' }, { time: '07:41' }]);
});

it('does not push an alert that has already ended', async () => {
  const polls = { '07:40': publishAlerts({ end: toInstant('07:30') }) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});
