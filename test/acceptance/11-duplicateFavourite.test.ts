import { fireEvent } from '@testing-library/react-native';

import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { openFavouriteSetup } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { findControl, findText, listRowLabels, openTab } from '../support/ui';

it('says "Already in favourites" for a trip that is saved', async () => {
  await launchApp({ favourites: [createFavourite()] });

  await openFavouriteSetup('Oakville', 'Union', '08:00');

  expect(await findText('Already in favourites')).toBeOnTheScreen();
});

it('does not save the trip a second time', async () => {
  await launchApp({ favourites: [createFavourite()] });
  await openFavouriteSetup('Oakville', 'Union', '08:00');

  fireEvent.press(await findControl('Save favourite'));
  await openTab('Favourites');

  expect(await listRowLabels()).toHaveLength(1);
});
