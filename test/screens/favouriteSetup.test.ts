import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { toInstant } from '../../apps/server/test/support/torontoTime';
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

function listCheckedDays() {
  return getVisibleScreen()
    .getAllByRole('checkbox', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

async function editFavourite() {
  await openTab('Favourites');
  await pressControl(/^08:00 train.*Today/);
}

it('presets the days from the service calendar', async () => {
  await launchWithSearch('OA', 'UN');

  await openSearchResult('08:00');
  await pressControl('Add to favourites');
  await findText('Days you ride');

  expect(listCheckedDays()).toEqual(['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']);
});

it('leads to Favourites with the saved trip', async () => {
  await launchWithSearch('OA', 'PIN');
  await openSearchResult('08:00');
  await pressControl('Add to favourites');

  await pressControl('Save favourite');

  expect(
    await findLabel(/^08:00 train from Oakville to Pickering, scheduled, Today/),
  ).toBeOnTheScreen();
});

it('refuses to save without a day', async () => {
  await launchApp({ favourites: [createFavourite({ daysOfWeek: [1] })] });
  await editFavourite();

  await pressControl('Monday', 'checkbox');

  expect(await findText('Choose at least one day')).toBeOnTheScreen();
  expect(await findControl('Save favourite')).toBeDisabled();
});

it('takes the departure time of a newly chosen boarding stop', async () => {
  await launchApp({ favourites: [createFavourite()] });
  await editFavourite();

  await pressControl(/^From:/);
  await pressControl('Clarkson GO', 'radio');
  await pressControl('Save favourite');

  expect(await findLabel(/^08:08 train from Clarkson to Union Station/)).toBeOnTheScreen();
});

it('offers only the stops where riders can board', async () => {
  const stops = 'OA 08:00, CL 08:08, EX 08:22 noPickup, UN 08:30';
  await launchApp({
    gtfs: { trips: [{ id: '1000', lineId: 'LW', stops }] },
    favourites: [createFavourite()],
  });
  await editFavourite();

  await pressControl(/^From:/);

  expect(await findLabel('From')).toHaveTextContent(['Oakville GO', 'Clarkson GO'].join(''));
});

it('says which day a trip after midnight belongs to', async () => {
  await launchApp({ now: toInstant('23:50') });

  await pressControl(/^00:20 train/);
  await pressControl('Add to favourites');

  expect(await findText(/Fri means Friday night/)).toBeOnTheScreen();
});

it('leads from a duplicate to the saved favourite', async () => {
  await launchApp({ favourites: [createFavourite({ accessTimeMin: 22 })] });
  await pressControl(/^08:00 train to/);
  await pressControl('In favourites');

  await pressControl('Edit favourite');

  expect(await findLabel('22 minutes')).toBeOnTheScreen();
});

it('moves the leave time with the time from door to platform', async () => {
  await launchApp({ favourites: [createFavourite({ accessTimeMin: 15 })] });
  await editFavourite();

  await pressControl('Increase door to platform');
  await pressControl('Save favourite');
  await findTestId('screen-Favourites');
  await openTab('Dashboard');

  expect(await findText('Leave by 07:43 for the 08:00')).toBeOnTheScreen();
});

it('sends a reminder at the leave time once it is switched on', async () => {
  const { publishFeeds, deliverPushes } = await launchApp({ favourites: [createFavourite()] });
  await editFavourite();

  await pressControl('Time to leave', 'switch');
  await pressControl('Save favourite');
  await publishFeeds({}, toInstant('07:44'));

  expect(await deliverPushes()).toMatchObject([{ data: { kind: 'departureReminder' } }]);
});

it('sends the platform once platform updates are switched on', async () => {
  const { publishFeeds, deliverPushes } = await launchApp({ favourites: [createFavourite()] });
  await editFavourite();

  await pressControl('Platform updates', 'switch');
  await pressControl('Save favourite');
  await publishFeeds({
    stationPlatforms: { stationId: 'OA', platforms: [{ tripNumber: '1000', platform: '2' }] },
  });

  expect(await deliverPushes()).toMatchObject([{ data: { kind: 'platformChange' } }]);
});

it('offers the return trip in the evening after saving a morning trip', async () => {
  await launchWithSearch('OA', 'UN');
  await openSearchResult('08:00');
  await pressControl('Add to favourites');
  await pressControl('Save favourite');

  await pressControl('Add return trip');
  await findTestId('screen-TripFinder');

  const [firstResult] = await listRowLabels();
  expect(firstResult).toContain('17:10 train, arrives 17:40');
});
