import { openTrip } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { findText, listRowLabels } from '../support/ui';

it('shows both legs of a through-hub result in one Trip Detail', async () => {
  await launchApp();

  await openTrip('Oakville', 'Pickering', '08:20');

  expect(await listRowLabels(/ GO, \d/)).toEqual([
    'Oakville GO, 08:20, platform to be announced.',
    'Clarkson GO, 08:28.',
    'Union Station GO, 08:50.',
    'Union Station GO, 08:58, platform to be announced.',
    'Danforth GO, 09:08.',
    'Pickering GO, 09:38.',
  ]);
});

it('shows the transfer at the hub', async () => {
  await launchApp();

  await openTrip('Oakville', 'Pickering', '08:20');

  expect(await findText('Change train · 8 min at Union Station')).toBeOnTheScreen();
});
