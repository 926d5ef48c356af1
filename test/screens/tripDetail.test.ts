import { waitFor } from '@testing-library/react-native';

import {
  createAlert,
  createCancellation,
  createDelay,
  createSkippedStop,
} from '../../apps/server/test/factories/createSnapshot';
import { MONDAY, toInstant } from '../../apps/server/test/support/torontoTime';
import { openFavouriteSetup, openSearchResult, openTrip } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { launchWithSearch } from '../support/launchWithSearch';
import {
  findControl,
  findLabel,
  findText,
  getVisibleScreen,
  listRowLabels,
  openTab,
  pressControl,
} from '../support/ui';

const DELAYED_FEEDS = { tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] };

it('shows the predicted and scheduled time of each stop', async () => {
  await launchWithSearch('OA', 'UN', { feeds: DELAYED_FEEDS });

  await openSearchResult('08:08');

  expect(await findLabel('Clarkson GO, 08:16, scheduled 08:08.')).toBeOnTheScreen();
});

it('names the stop that a trip skips', async () => {
  await launchWithSearch('OA', 'UN', {
    feeds: { tripUpdates: [createSkippedStop({ tripId: '1000', stopId: 'OA' })] },
  });

  await openSearchResult('08:00');

  expect(await findText('This trip will not stop at Oakville GO')).toBeOnTheScreen();
});

it('leads from a cancelled trip to Alternatives', async () => {
  await launchWithSearch('OA', 'UN', {
    feeds: { tripUpdates: [createCancellation({ tripId: '1000' })] },
  });
  await openSearchResult('08:00');

  await pressControl('See alternatives');

  const [firstResult] = await listRowLabels();
  expect(firstResult).toContain('08:20 train');
});

it('lists the alternatives around a cancelled trip that is hours ahead', async () => {
  await launchWithSearch('OA', 'UN', {
    feeds: { tripUpdates: [createCancellation({ tripId: '1004' })] },
  });
  await openSearchResult('09:00');

  await pressControl('See alternatives');

  expect(await listRowLabels()).toEqual([expect.stringContaining('10:00 train')]);
});

it("shows an alert on the trip's line", async () => {
  await launchWithSearch('OA', 'UN', {
    feeds: { alerts: [createAlert({ lineIds: ['LW'], header: 'Signal problem' })] },
  });

  await openSearchResult('08:00');

  expect(await findText('Signal problem')).toBeOnTheScreen();
});

it('shows the stops before the origin on request', async () => {
  await launchWithSearch('OA', 'UN');
  await openSearchResult('08:00');

  await pressControl('Show all stops');

  expect(await findLabel('Burlington GO, 07:45.')).toBeOnTheScreen();
});

it('counts the passed stops that it hides', async () => {
  await launchApp({
    now: toInstant('08:20'),
    deviceOptions: { launchPushData: { tripId: '1000', serviceDate: MONDAY } },
  });

  expect(await findLabel('Burlington GO, 07:45, Then 1 more stop, departed.')).toBeOnTheScreen();
});

it('makes a pressed stop the destination', async () => {
  await launchWithSearch('OA', 'UN');
  await openSearchResult('08:00');

  await pressControl(/^Clarkson GO/);

  expect(await findText('Arrives at Clarkson GO at 08:08')).toBeOnTheScreen();
});

it.each([
  ['a stop without drop-off', 'OA 08:00, CL 08:08, PO 08:15 noDropOff, UN 08:30'],
  ['a second call at the origin', 'OA 08:00, CL 08:08, UN 08:30, OA 09:00'],
  ['a second call at a station', 'OA 08:00, CL 08:08, UN 08:30, CL 08:50'],
])('does not offer %s as the destination', async (_description, stops) => {
  await launchWithSearch('OA', 'CL', { gtfs: { trips: [{ id: '1000', lineId: 'LW', stops }] } });
  await openSearchResult('08:00');
  await pressControl('Show all stops');

  await pressControl(/^Union Station GO/);
  await findControl(/^Clarkson GO, 08:08/);

  expect(getVisibleScreen().getAllByHintText('Makes this stop the destination')).toHaveLength(1);
});

it('reports a share sheet that fails to open', async () => {
  const shareError = new Error('No activity found');
  const { device } = await launchApp();
  device.dialogs.shareText.mockRejectedValue(shareError);
  await pressControl(/^07:50 train/);

  await pressControl('Share');

  await waitFor(() => expect(device.monitoring.captureError).toHaveBeenCalledWith(shareError));
});

it('shares the status of a trip that leaves after midnight', async () => {
  const { device } = await launchApp({
    now: toInstant('23:50'),
    feeds: { tripUpdates: [createDelay({ tripId: '1099', delayMin: 8 })] },
  });
  await pressControl(/^00:20 train/);

  await pressControl('Share');

  expect(device.dialogs.shareText).toHaveBeenCalledWith(
    expect.stringContaining('(Tomorrow, delayed 8 minutes)'),
  );
});

it('shares the arrival time as text', async () => {
  const { device } = await launchWithSearch('OA', 'UN', { feeds: DELAYED_FEEDS });
  await openSearchResult('08:08');

  await pressControl('Share');

  expect(device.dialogs.shareText).toHaveBeenCalledWith(
    '08:00 train, Oakville to Union Station (delayed 8 minutes). Arrives at Union Station GO at 08:38.',
  );
});

describe('Watch', () => {
  async function watchTrip() {
    const session = await launchWithSearch('OA', 'UN');
    await openSearchResult('08:00');
    await pressControl('Watch', 'switch');
    await session.waitForSync();
    return session;
  }

  it('sends a push 15 minutes before the arrival', async () => {
    const { publishFeeds, deliverPushes } = await watchTrip();

    await publishFeeds({}, toInstant('08:15'));

    expect(await deliverPushes()).toMatchObject([
      { data: { kind: 'arrivalReminder', tripId: '1000' } },
    ]);
  });

  it('sends no push once it is switched off', async () => {
    const { publishFeeds, deliverPushes, waitForSync } = await watchTrip();

    await pressControl('Watch', 'switch');
    await waitForSync();
    await publishFeeds({}, toInstant('08:15'));

    expect(await deliverPushes()).toEqual([]);
  });

  it('lists a missed connection by the arrival of the next onward run', async () => {
    await launchWithSearch('OA', 'PIN', {
      feeds: { tripUpdates: [createDelay({ tripId: '1002', delayMin: 10 })] },
    });
    await openSearchResult('08:30');
    await pressControl('Watch', 'switch');

    await openTab('Favourites');

    expect(await findLabel(/connection missed, arrives at 10:08/)).toBeOnTheScreen();
  });

  it('lists the trip in Favourites by its arrival', async () => {
    await watchTrip();

    await openTab('Favourites');

    expect(await findLabel(/^08:30 train from Oakville to Union Station/)).toBeOnTheScreen();
  });
});

describe('punctuality', () => {
  async function launchAfterArrivals(delaysMin) {
    const { server, publishFeeds, pollScreen } = await launchApp();
    for (const [dayIndex, delayMin] of delaysMin.entries()) {
      const date = `2026-11-${10 + dayIndex}`;
      const feeds = { tripUpdates: [createDelay({ tripId: '1002', delayMin })] };
      await publishFeeds(feeds, toInstant(`08:${49 + delayMin}`, date));
      await publishFeeds(feeds, toInstant(`08:${50 + delayMin}`, date));
      await server.deliverNotifications();
    }
    await pollScreen();
  }

  it.each([
    ['Trip Detail', openTrip],
    ['Favourite Setup', openFavouriteSetup],
  ])('is shown on %s after 5 observed arrivals', async (_screenName, openScreen) => {
    await launchAfterArrivals([0, 4, 5, 0, 1]);

    await openScreen('Oakville', 'Union', '08:20');

    expect(await findText('On time 4 of the last 5 runs')).toBeOnTheScreen();
  });
});
