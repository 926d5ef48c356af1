import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { createDelay } from '../../apps/server/test/factories/createSnapshot';
import { launchApp } from '../support/launchApp';
import { findText, openTab } from '../support/ui';

it('labels a favourite "Delayed +8 min" when the feed delays it by 8 minutes', async () => {
  await launchApp({
    favourites: [createFavourite()],
    feeds: { tripUpdates: [createDelay({ tripId: '1000', delayMin: 8 })] },
  });

  await openTab('Favourites');

  expect(await findText('Delayed +8 min')).toBeOnTheScreen();
});
