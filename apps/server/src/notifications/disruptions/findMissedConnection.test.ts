import { createDelay } from '../../../test/factories/createSnapshot';
import { delayTrip } from '../../../test/notifications/commuteFeeds';
import { selectTrip } from '../../../test/notifications/commuteTimetable';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

it('makes one push when a delay of 8 minutes misses a 5-minute connection', async () => {
  const options = { ...selectTrip('08:10', 'LW 1002', 'LE 9002'), destId: 'PIN' };
  const polls = { '08:20': delayTrip(8, '1002'), '08:21': delayTrip(8, '1002') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([
    {
      body: '08:10 delayed 8 min. Connection missed at Union Station; the next one arrives 09:45.',
    },
  ]);
});

it('does not push a connection that is only at risk', async () => {
  const options = { ...selectTrip('08:10', 'LW 1002', 'LE 9002'), destId: 'PIN' };
  const polls = { '08:20': delayTrip(4, '1002') };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toEqual([]);
});

it('pushes a connection that is missed through a delay after the boarding stop', async () => {
  const options = { ...selectTrip('08:10', 'LW 1002', 'LE 9002'), destId: 'PIN' };
  const polls = {
    '08:00': { tripUpdates: [createDelay({ tripId: '1002', delayMin: 8, fromStopId: 'UN' })] },
  };

  const notifications = await replayDisruptions(polls, options);

  expect(notifications).toMatchObject([
    { body: '08:10 running late. Connection missed at Union Station; the next one arrives 09:45.' },
  ]);
});
