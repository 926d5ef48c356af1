import { createDelay } from '../../../test/factories/createSnapshot';
import { cancelTrip, delayTrip } from '../../../test/notifications/commuteFeeds';
import { selectTrip } from '../../../test/notifications/commuteTimetable';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

it('names no alternative to a delay of 14 minutes', async () => {
  const polls = { '07:40': delayTrip(14) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ body: expect.not.stringContaining('Next:') }]);
});

it('names an alternative to a delay of 15 minutes', async () => {
  const polls = { '07:40': delayTrip(15) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { body: expect.stringContaining('Next: 08:10, arrives 08:40.') },
  ]);
});

it('names no alternative that arrives later than the delayed run', async () => {
  const options = selectTrip('08:10', 'LW 1002');
  const polls = { '07:40': delayTrip(15, '1002') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ body: expect.not.stringContaining('Next:') }]);
});

it('passes over a journey that accessTimeMin rules out', async () => {
  const options = { accessTimeMin: 30 };
  const polls = { '07:40': cancelTrip() };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([
    { body: expect.stringContaining('Next: 08:30, arrives 09:00.') },
  ]);
});

it('names no alternative to a rider on board', async () => {
  const options = { accessTimeMin: 0 };
  const polls = {
    '08:16': { tripUpdates: [createDelay({ tripId: '1000', delayMin: 60, fromStopId: 'UN' })] },
  };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ body: expect.not.stringContaining('Next:') }]);
});

it('says when the alternative to a train is a bus', async () => {
  const options = selectTrip('08:30', 'LW 1004');
  const polls = { '07:40': cancelTrip('1004') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([
    { body: expect.stringContaining('Next: 09:00 bus, arrives 09:50.') },
  ]);
});

it('names no alternative when none runs', async () => {
  const options = selectTrip('09:00', '18 18100');
  const polls = { '07:40': cancelTrip('18100') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([{ body: '09:00 cancelled.' }]);
});
