import { waitFor } from '@testing-library/react-native';

import { SCREEN_TITLES } from '../../apps/mobile/src/app/screenTitles';
import { themes } from '../../apps/mobile/src/theme/themes';
import {
  openFavouriteSetup,
  openHubBoard,
  openStationBoard,
  openTrip,
  searchTrips,
} from '../support/flows';
import { launchApp } from '../support/launchApp';
import { findTestId, openTab, pressControl } from '../support/ui';

const OPENERS_BY_SCREEN_NAME = {
  Onboarding: () => pressControl('Continue'),
  Dashboard: () => openTab('Dashboard'),
  HubBoard: openHubBoard,
  Stations: () => openTab('Stations'),
  StationBoard: () => openStationBoard('Oakville'),
  StationSearch: () => pressControl(/Set a home station/),
  TripFinder: () => openTab('TripFinder'),
  Alternatives: () => searchTrips('Oakville', 'Union').then(() => pressControl('Alternatives')),
  TripDetail: () => openTrip('Oakville', 'Union', '08:00'),
  FavouriteSetup: () => openFavouriteSetup('Oakville', 'Union', '08:00'),
  Favourites: () => openTab('Favourites'),
  History: () => openTab('Favourites').then(() => pressControl('History')),
  Map: () => openTab('Map'),
  Settings: () => pressControl('Settings'),
};

it.each(Object.keys(SCREEN_TITLES))('renders %s dark when the system switches', async (name) => {
  const { device } = await launchApp({ isFirstLaunch: name === 'Onboarding' });
  await OPENERS_BY_SCREEN_NAME[name]();
  const screenView = await findTestId(`screen-${name}`);

  device.setSystemColourScheme('dark');

  await waitFor(() =>
    expect(screenView).toHaveStyle({ backgroundColor: themes.dark.colors.background }),
  );
});
