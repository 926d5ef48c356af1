import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { createDelay } from '../../apps/server/test/factories/createSnapshot';
import { MONDAY } from '../../apps/server/test/support/torontoTime';
import { launchApp } from '../support/launchApp';
import { THROUGH_TRIP } from '../support/timetable';
import { findControl, findTestId, findText } from '../support/ui';

const DELAYED_FEEDS = { tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] };

it('delivers to the latest token of the device', async () => {
  const { device, publishFeeds, deliverPushes, waitForSync } = await launchApp({
    favourites: [createFavourite()],
  });
  await waitForSync();

  device.replacePushToken('token-2');
  await waitForSync();
  await publishFeeds(DELAYED_FEEDS);

  expect(await deliverPushes()).toMatchObject([{ to: 'token-2' }]);
});

it('keeps the favourites when the device reports a token that the server would refuse', async () => {
  const { device, relaunchApp, waitForSync } = await launchApp({ favourites: [createFavourite()] });
  await waitForSync();

  device.replacePushToken('');
  await relaunchApp();

  expect(await findText('Leave by 07:44 for the 08:00')).toBeOnTheScreen();
});

it("opens the favourite's journey when its push is tapped", async () => {
  const { device, deliverPushes } = await launchApp({
    favourites: [createFavourite(THROUGH_TRIP)],
    feeds: DELAYED_FEEDS,
  });
  const [push] = await deliverPushes();

  device.tapPush(push.data);

  await findTestId('screen-TripDetail');
  expect(await findText('Oakville to Pickering')).toBeOnTheScreen();
});

it('opens Trip Detail for a push that launches the app', async () => {
  await launchApp({
    deviceOptions: { launchPushData: { kind: 'disruption', tripId: '1002', serviceDate: MONDAY } },
  });

  expect(await findText('Arrives at Union Station GO at 08:50')).toBeOnTheScreen();
});

it('explains a tapped push whose trip has left the timetable', async () => {
  await launchApp({
    deviceOptions: {
      launchPushData: { kind: 'disruption', tripId: 'withdrawn', serviceDate: MONDAY },
    },
  });

  expect(await findText('This trip is no longer in the timetable')).toBeOnTheScreen();
});

it('stays on the Dashboard for a push that names no trip', async () => {
  await launchApp({ deviceOptions: { launchPushData: { kind: 'disruption' } } });

  expect(await findControl('Full board')).toBeOnTheScreen();
});
