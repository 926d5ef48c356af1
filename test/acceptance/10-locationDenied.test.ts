import { launchApp } from '../support/launchApp';
import { findLabel, findTestId, findText, getVisibleScreen, openTab } from '../support/ui';

const deviceOptions = { permissionStatuses: { location: 'denied', notifications: 'granted' } };

it('shows only the search field and a note on Stations', async () => {
  await launchApp({ deviceOptions });

  await openTab('Stations');

  expect(await findLabel('Search stations')).toBeOnTheScreen();
  expect(await findText('Location is off')).toBeOnTheScreen();
  expect(getVisibleScreen().queryByText('Nearest stops')).toBeNull();
});

it('centres the map on the hub', async () => {
  await launchApp({ deviceOptions });

  await openTab('Map');

  const map = await findTestId('vehicle-map');
  expect(map.props.centre).toMatchObject({ lat: 43.645195, lon: -79.3806 });
});
