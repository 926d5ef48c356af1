import { createSkippedStop } from '../../../test/factories/createSnapshot';
import { delayTrip, skipStop } from '../../../test/notifications/commuteFeeds';
import { selectTrip } from '../../../test/notifications/commuteTimetable';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

it('does not push a delay of 4 minutes 59 seconds', async () => {
  const polls = { '07:40': delayTrip(299 / 60) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it('pushes a delay of 5 minutes with the new times', async () => {
  const polls = { '07:40': delayTrip(5) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { body: '08:00 delayed 5 min. Leaves 08:05, arrives 08:35. It may make up time.' },
  ]);
});

it('sends a rider on board only the new arrival', async () => {
  const polls = { '08:20': delayTrip(8) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ body: '08:00 delayed 8 min. Arrives 08:38.' }]);
});

it('does not push again when the delay has grown by 9 minutes', async () => {
  const polls = { '07:40': delayTrip(6), '07:41': delayTrip(15) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('pushes again when the delay has grown by 10 minutes', async () => {
  const polls = { '07:40': delayTrip(6), '07:41': delayTrip(11), '07:42': delayTrip(16) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }, { time: '07:42' }]);
});

it('pushes only one update', async () => {
  const polls = { '07:40': delayTrip(6), '07:41': delayTrip(16), '07:42': delayTrip(40) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }, { time: '07:41' }]);
});

it('does not push a delay that returns after a recovery', async () => {
  const polls = { '07:40': delayTrip(6), '07:41': delayTrip(0), '07:42': delayTrip(12) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});

it('does not push a stale delay', async () => {
  const polls = { '07:40': { ...delayTrip(8), failedFeed: 'tripUpdates' } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toEqual([]);
});

it('does not push a delay that is estimated from the inbound vehicle', async () => {
  const options = { ...selectTrip('08:35', 'LE 9000'), originId: 'UN', destId: 'PIN' };
  const polls = { '08:20': delayTrip(20, '1000') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toEqual([]);
});

it('carries the delay of a same-vehicle journey into the arrival', async () => {
  const options = { ...selectTrip('08:00', 'LW 1000', 'LE 9000'), destId: 'PIN' };
  const polls = { '08:25': delayTrip(20, '1000') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ body: '08:00 delayed 20 min. Arrives 09:30.' }]);
});

it("does not push the delay of a run that skips the rider's stop", async () => {
  const polls = {
    '07:40': skipStop('UN'),
    '07:41': {
      tripUpdates: [createSkippedStop({ tripId: '1000', stopId: 'UN', delaySeconds: 480 })],
    },
  };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});
