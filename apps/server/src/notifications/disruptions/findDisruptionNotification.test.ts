import { cancelTrip, delayTrip, publishAlerts } from '../../../test/notifications/commuteFeeds';
import { replayDisruptions } from '../../../test/notifications/replayPolls';
import { toInstant } from '../../../test/support/torontoTime';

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

  expect(notifications).toMatchObject([{ expiresAtMs: Date.parse(toInstant('08:38')) }]);
});

it('names the alternative before an alert that arrives with the cancellation', async () => {
  const polls = {
    '07:40': { ...cancelTrip(), ...publishAlerts({ tripIds: ['1000'], header: 'Engine fault' }) },
  };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([
    { body: '08:00 cancelled. Next: 08:10, arrives 08:40. Engine fault.' },
  ]);
});

it.each([
  { isCancelled: true, skippedStopIds: [] },
  { isCancelled: false, skippedStopIds: ['OA'] },
])('does not replace %j with a delay when its feed becomes stale', async (cancellation) => {
  const polls = {
    '07:40': { ...delayTrip(8), cancellations: [{ tripNumber: '1000', ...cancellation }] },
    '07:41': { ...delayTrip(8), failedFeed: 'cancellations' },
  };

  const notifications = await replayDisruptions(polls);

  expect(notifications).toMatchObject([{ time: '07:40' }]);
});
