import { fireEvent, waitFor } from '@testing-library/react-native';

import { searchTrips } from '../support/flows';
import { launchApp } from '../support/launchApp';
import {
  findLabel,
  findTestId,
  findText,
  listRowLabels,
  openTab,
  pressControl,
} from '../support/ui';

it('lists the 5 nearest stops by distance', async () => {
  await launchApp();

  await openTab('Stations');

  expect(await listRowLabels(/ GO, /)).toEqual([
    'Oakville GO, 680 m, Trains and buses.',
    'Bronte GO, 5.3 km, Trains.',
    'Clarkson GO, 7.8 km, Trains.',
    'Port Credit GO, 13.8 km, Trains.',
    'Burlington GO, 16.2 km, Trains.',
  ]);
});

it('says so when the position is unavailable', async () => {
  await launchApp({
    deviceOptions: { location: { getCurrentPosition: () => Promise.reject(new Error('Timeout')) } },
  });

  await openTab('Stations');

  expect(await findText('Couldn’t find where you are')).toBeOnTheScreen();
});

it('matches from the first character', async () => {
  await launchApp();
  await openTab('Stations');

  fireEvent.changeText(await findLabel('Search stations'), 'x');

  expect(await listRowLabels(/ GO, /)).toEqual(['Exhibition GO, Trains.']);
});

it('says so when no station matches', async () => {
  await launchApp();
  await openTab('Stations');

  fireEvent.changeText(await findLabel('Search stations'), 'zzz');

  expect(await findText('No stations match “zzz”')).toBeOnTheScreen();
});

it('disables search while offline', async () => {
  const { device } = await launchApp();
  await openTab('Stations');
  const searchField = await findLabel('Search stations');

  device.setOnline(false);

  await waitFor(() => expect(searchField).toBeDisabled());
});

it('lists recent stations in Station Search, latest first', async () => {
  await launchApp();
  await searchTrips('Oakville', 'Pickering');

  await pressControl(/^From:/);

  const recentSection = await findTestId('section-Recent');
  expect(await listRowLabels(/ GO, /, recentSection)).toEqual([
    'Pickering GO, Trains.',
    'Oakville GO, Trains and buses.',
  ]);
});
