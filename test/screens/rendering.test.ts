import { fakeComponents } from '../../apps/mobile/test/fakes/fakeComponents';
import { createAlert, createDelay } from '../../apps/server/test/factories/createSnapshot';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { openHubBoard, openTrip, searchTrips } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { findTestId, findText, openTab } from '../support/ui';

const now = toInstant('07:30:45');

const feeds = {
  tripUpdates: [
    createDelay({ tripId: '1000', delayMin: 0 }),
    createDelay({ tripId: '1001', delayMin: 0 }),
  ],
  vehiclePositions: [{ tripId: '1000', lat: 43.44, lon: -79.7, updatedAtMs: Date.parse(now) }],
  alerts: [createAlert({ stationIds: ['UN'] })],
};

// Only the rows of each list draw its icon, so a render of the icon is a render of a row.
it.each([
  ['a board', 'radio', openHubBoard],
  ['the alerts', 'triangle-alert', openHubBoard],
  ['the search results', 'train-front', () => searchTrips('Oakville', 'Union')],
  ['the timeline', 'repeat', () => openTrip('Oakville', 'Pickering', '08:00')],
  ['the vehicle list', 'train-front', () => openTab('Map')],
])('re-renders no row of %s when a poll changes nothing', async (_listName, iconName, openList) => {
  const Icon = jest.fn(fakeComponents.Icon);
  const { pollScreen, publishFeeds, waitForRequests } = await launchApp({
    now,
    feeds,
    deviceOptions: { components: { ...fakeComponents, Icon } },
  });
  await openList();
  await findTestId(`icon-${iconName}`);
  await waitForRequests();
  await publishFeeds(feeds, toInstant('07:31:15'));
  Icon.mockClear();

  await pollScreen();
  await findText('Updated 07:31');

  expect(Icon.mock.calls.map(([props]) => props.name)).not.toContain(iconName);
});
