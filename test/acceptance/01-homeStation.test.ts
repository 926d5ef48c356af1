import { openStationBoard } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { findTestId, listRowLabels, openTab, pressControl } from '../support/ui';

it('shows the next 5 departures of a starred station on the Dashboard', async () => {
  await launchApp({ isFirstLaunch: true });
  await pressControl('Continue');
  await pressControl('Skip');
  await pressControl('Skip');

  await openStationBoard('Oakville');
  await pressControl('Set as home station');
  await openTab('Dashboard');

  const section = await findTestId('section-From Oakville GO');
  expect(await listRowLabels(/^\d/, section)).toEqual([
    expect.stringContaining('08:00 train to Union Station GO'),
    expect.stringContaining('08:05 bus 18 to Union Station'),
    expect.stringContaining('08:20 train to Union Station GO'),
    expect.stringContaining('08:22 train to Burlington GO'),
    expect.stringContaining('09:00 train to Union Station GO'),
  ]);
});
