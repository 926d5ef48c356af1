import { fireEvent } from '@testing-library/react-native';

import { findLabel, findTestId, openTab, pressControl } from './ui';

export async function skipOnboarding() {
  await pressControl('Continue');
  await pressControl('Skip');
  await pressControl('Skip');
}

export async function chooseStation(name) {
  fireEvent.changeText(await findLabel('Search stations'), name);
  await pressControl(new RegExp(`^${name}`));
}

export async function openHubBoard() {
  await pressControl('Full board');
  await findTestId('screen-HubBoard');
}

export async function openStationBoard(name) {
  await openTab('Stations');
  await chooseStation(name);
}

export async function searchTrips(originName, destinationName) {
  await openTab('TripFinder');
  await pressControl(/^From:/);
  await chooseStation(originName);
  await pressControl(/^To:/);
  await chooseStation(destinationName);
}

export async function pickDate(date) {
  await pressControl(/^Date:/);
  fireEvent(await findTestId('date-picker'), 'confirm', date);
}

export async function pickTime(time) {
  await pressControl(/^Time:/);
  fireEvent(await findTestId('time-picker'), 'confirm', time);
}

/** Opens Trip Detail for the search result that departs at `time`. */
export async function openSearchResult(time) {
  await pressControl(new RegExp(`^${time} \\w+, arrives`));
}

export async function openTrip(originName, destinationName, time) {
  await searchTrips(originName, destinationName);
  await openSearchResult(time);
}

export async function openFavouriteSetup(originName, destinationName, time) {
  await openTrip(originName, destinationName, time);
  await pressControl(/favourites$/);
}
