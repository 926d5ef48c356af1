import { themes } from '../../apps/mobile/src/theme/themes';
import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { createDelay } from '../../apps/server/test/factories/createSnapshot';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { launchApp } from '../support/launchApp';
import { findTestId, findText, pressBack, pressControl } from '../support/ui';

const DELAYED_FEEDS = { tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] };

async function openSettings(options = {}) {
  const session = await launchApp({ favourites: [createFavourite()], ...options });
  await pressControl('Settings');
  return session;
}

it('overrides a dark system theme with Light', async () => {
  await openSettings({ deviceOptions: { systemColourScheme: 'dark' } });

  await pressControl('Light', 'radio');

  expect(await findTestId('screen-Settings')).toHaveStyle({
    backgroundColor: themes.light.colors.background,
  });
});

it('shows the temperature in Fahrenheit with imperial units', async () => {
  await openSettings();

  await pressControl('°F and miles', 'radio');
  await pressBack();

  expect(await findText('38°F')).toBeOnTheScreen();
});

it('sends no push once notifications are switched off', async () => {
  const { publishFeeds, deliverPushes, waitForSync } = await openSettings();

  await pressControl('Notifications', 'switch');
  await waitForSync();
  await publishFeeds(DELAYED_FEEDS);

  expect(await deliverPushes()).toEqual([]);
});

it('sends a push 100 minutes ahead once the lead time is 105 minutes', async () => {
  const { deliverPushes } = await openSettings({
    now: toInstant('06:20'),
    feeds: DELAYED_FEEDS,
  });

  await pressControl('Increase alert lead time');

  expect(await deliverPushes()).toHaveLength(1);
});
