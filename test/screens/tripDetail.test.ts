import {
  createAlert,
  createCancellation,
  createDelay,
  createSkippedStop,
} from '../../apps/server/test/factories/createSnapshot';
import { openFavouriteSetup, openTrip } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { createInstant } from '../support/timetable';
import { findLabel, findText, listRowLabels, openTab, pressControl } from '../support/ui';

const DELAYED_FEEDS = { tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] };

it('shows the predicted and scheduled time of each stop', async () => {
  await launchApp({ feeds: DELAYED_FEEDS });

  await openTrip('Oakville', 'Union', '08:08');

  expect(await findLabel('Clarkson GO, 08:16, scheduled 08:08.')).toBeOnTheScreen();
});

it('names the stop that a trip skips', async () => {
  await launchApp({
    feeds: { tripUpdates: [createSkippedStop({ tripId: '1000', stopId: 'OA' })] },
  });

  await openTrip('Oakville', 'Union', '08:00');

  expect(await findText('This trip will not stop at Oakville GO')).toBeOnTheScreen();
});

it('leads from a cancelled trip to Alternatives', async () => {
  await launchApp({ feeds: { tripUpdates: [createCancellation({ tripId: '1000' })] } });
  await openTrip('Oakville', 'Union', '08:00');

  await pressControl('See alternatives');

  const [firstResult] = await listRowLabels();
  expect(firstResult).toContain('08:20 train');
});

it("shows an alert on the trip's line", async () => {
  await launchApp({
    feeds: { alerts: [createAlert({ lineIds: ['LW'], header: 'Signal problem' })] },
  });

  await openTrip('Oakville', 'Union', '08:00');

  expect(await findText('Signal problem')).toBeOnTheScreen();
});

it('shows the stops before the origin on request', async () => {
  await launchApp();
  await openTrip('Oakville', 'Union', '08:00');

  await pressControl('Show all stops');

  expect(await findLabel('Burlington GO, 07:45.')).toBeOnTheScreen();
});

it('makes a pressed stop the destination', async () => {
  await launchApp();
  await openTrip('Oakville', 'Union', '08:00');

  await pressControl(/^Clarkson GO/);

  expect(await findText('Arrives at Clarkson GO at 08:08')).toBeOnTheScreen();
});

it('shares the arrival time as text', async () => {
  const { device } = await launchApp({ feeds: DELAYED_FEEDS });
  await openTrip('Oakville', 'Union', '08:08');

  await pressControl('Share');

  expect(device.dialogs.shareText).toHaveBeenCalledWith(
    '08:00 train, Oakville to Union Station (delayed 8 minutes). Arrives at Union Station GO at 08:38.',
  );
});

describe('Watch', () => {
  async function watchTrip() {
    const session = await launchApp();
    await openTrip('Oakville', 'Union', '08:00');
    await pressControl('Watch', 'switch');
    await session.waitForSync();
    return session;
  }

  it('sends a push 15 minutes before the arrival', async () => {
    const { publishFeeds, deliverPushes } = await watchTrip();

    await publishFeeds({}, createInstant('08:15'));

    expect(await deliverPushes()).toMatchObject([
      { data: { kind: 'arrivalReminder', tripId: '1000' } },
    ]);
  });

  it('sends no push once it is switched off', async () => {
    const { publishFeeds, deliverPushes, waitForSync } = await watchTrip();

    await pressControl('Watch', 'switch');
    await waitForSync();
    await publishFeeds({}, createInstant('08:15'));

    expect(await deliverPushes()).toEqual([]);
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
      await publishFeeds(feeds, createInstant(`08:${49 + delayMin}`, date));
      await publishFeeds(feeds, createInstant(`08:${50 + delayMin}`, date));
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
