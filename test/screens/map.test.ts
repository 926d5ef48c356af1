import { fireEvent, waitFor } from '@testing-library/react-native';

import { createDelay } from '../../apps/server/test/factories/createSnapshot';
import { MONDAY, toInstant } from '../../apps/server/test/support/torontoTime';
import { openSearchResult } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { launchWithSearch } from '../support/launchWithSearch';
import {
  findControl,
  findLabel,
  findTestId,
  findText,
  getVisibleScreen,
  listRowLabels,
  openTab,
  pressControl,
} from '../support/ui';

const now = toInstant('08:02');
const updatedAtMs = Date.parse(now);

const feeds = {
  tripUpdates: [createDelay({ tripId: '1000', delayMin: 6 })],
  vehiclePositions: [
    // 2 km and 29 km from the rider.
    { tripId: '1000', lat: 43.44, lon: -79.7, bearing: 40, updatedAtMs },
    { tripId: '1001', lat: 43.63, lon: -79.42, updatedAtMs },
  ],
};

async function openMap() {
  const session = await launchApp({ now, feeds });
  await openTab('Map');
  await findLabel(/train to Union Station GO/);
  return { ...session, map: await findTestId('vehicle-map') };
}

it('centres on the rider', async () => {
  const { map, device } = await openMap();

  expect(map.props.centre).toEqual(device.position);
});

describe('when the rider moves', () => {
  async function moveRider({ device, map, pollScreen }, position) {
    device.position = position;
    await pollScreen();
    await waitFor(() => expect(map.props.userPosition).toEqual(position));
  }

  it('leaves the camera alone after 500 m', async () => {
    const session = await openMap();
    const { centre } = session.map.props;

    await moveRider(session, { lat: 43.4554, lon: -79.6769 });

    expect(session.map.props.centre).toBe(centre);
  });

  it('centres on the rider again after 30 km', async () => {
    const session = await openMap();
    await pressControl('Centre on my location');

    await moveRider(session, { lat: 43.64, lon: -79.4 });

    expect(session.map.props.centre).toEqual({ lat: 43.64, lon: -79.4 });
  });
});

it('draws the vehicles within 15 km, with their heading', async () => {
  const { map } = await openMap();

  expect(map.props.vehicles.features).toMatchObject([
    {
      geometry: { coordinates: [-79.7, 43.44] },
      properties: { label: 'LW', mode: 'train', bearing: 40 },
    },
  ]);
});

it('shows the line, destination and delay of a tapped vehicle', async () => {
  const { map } = await openMap();

  fireEvent(map, 'selectVehicle', `${MONDAY}/1000`);

  expect(await listRowLabels(/train/, await findTestId('vehicle-card'))).toEqual([
    'Lakeshore West train to Union Station GO, delayed 6 minutes.',
  ]);
});

it('keeps the vehicle list usable when the map is unavailable', async () => {
  const { map } = await openMap();
  fireEvent(map, 'availabilityChange', false);
  await findText('Map unavailable');

  await pressControl(/train to Union Station GO/);

  expect(await findText('Burlington to Union Station')).toBeOnTheScreen();
});

it('shows a vehicle beyond 15 km through "Show on map"', async () => {
  await launchWithSearch('OA', 'BU', { now, feeds });
  await openSearchResult('08:22');

  await pressControl('Show on map');

  expect(await findTestId('vehicle-card')).toHaveTextContent(/Burlington GO/);
  expect((await findTestId('vehicle-map')).props.centre).toMatchObject({ lat: 43.63, lon: -79.42 });
});

it('offers no "Show on map" for a run without a position', async () => {
  await launchWithSearch('OA', 'UN', { now, feeds });

  await openSearchResult('08:20');
  await findControl('Share');

  expect(getVisibleScreen().queryByText('Show on map')).toBeNull();
});
