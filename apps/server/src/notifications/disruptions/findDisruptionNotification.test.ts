import { delayTrip, publishAlerts } from '../../../test/notifications/commuteFeeds';
import { getInstant } from '../../../test/notifications/commuteTimetable';
import { replayDisruptions } from '../../../test/notifications/replayPolls';

it('combines disruptions that are found together into one push', async () => {
  const polls = {
    '08:20': {
      ...delayTrip(8),
      ...publishAlerts({ id: 'A', header: 'Signal problem' }, { id: 'B', header: 'Crowding.' }),
    },
  };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { body: '08:00 delayed 8 min. Arrives 08:38. Signal problem. Crowding.' },
  ]);
});

it('logs each disruption of a combined push', async () => {
  const polls = { '08:20': { ...delayTrip(8), ...publishAlerts({ id: 'A' }) } };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { logEntries: [{ deduplicationKey: 'delay', delayMin: 8 }, { deduplicationKey: 'alert:A' }] },
  ]);
});

it('expires at the predicted arrival', async () => {
  const polls = { '07:40': delayTrip(8) };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ expiresAtMs: Date.parse(getInstant('08:38')) }]);
});
