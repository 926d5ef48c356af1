import { openHubBoard } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { findRow } from '../support/ui';

it('shows platform 7 once the feed assigns it', async () => {
  await launchApp({ feeds: { hubPlatforms: [{ tripNumber: '1001', platform: '7' }] } });

  await openHubBoard();

  const row = await findRow(/^07:50 train/);
  expect(row.getByText('7')).toBeOnTheScreen();
});

it('shows TBA without an assignment', async () => {
  await launchApp();

  await openHubBoard();

  const row = await findRow(/^07:50 train/);
  expect(row.getByText('TBA')).toBeOnTheScreen();
});
