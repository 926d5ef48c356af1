import { waitFor } from '@testing-library/react-native';

import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { createCancellation, createDelay } from '../../apps/server/test/factories/createSnapshot';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { chooseStation } from '../support/flows';
import { launchApp } from '../support/launchApp';
import {
  findControl,
  findLabel,
  findTestId,
  findText,
  pressControl,
  pullToRefresh,
} from '../support/ui';

describe('leave-time card', () => {
  it('counts down to the leave time of the next favourite', async () => {
    await launchApp({
      now: toInstant('07:32'),
      favourites: [createFavourite({ schedDepTime: '08:00', accessTimeMin: 15 })],
    });

    expect(await findText('Leave in 12 min')).toBeOnTheScreen();
    expect(await findText('Leave by 07:44 for the 08:00')).toBeOnTheScreen();
  });

  it('shows the alternative to a cancelled run', async () => {
    await launchApp({
      favourites: [createFavourite()],
      feeds: { tripUpdates: [createCancellation({ tripId: '1000' })] },
    });

    expect(await findText('08:00 cancelled')).toBeOnTheScreen();
    expect(await findText('Leave by 08:04 for the 08:20')).toBeOnTheScreen();
  });

  it('labels the alternative to a run that is 30 minutes late', async () => {
    await launchApp({
      favourites: [createFavourite()],
      feeds: { tripUpdates: [createDelay({ tripId: '1000', delayMin: 30 })] },
    });

    expect(await findText('Next best trip')).toBeOnTheScreen();
  });

  it("counts down on Saturday to Friday's 24:20", async () => {
    const favourite = createFavourite({
      originId: 'UN',
      destId: 'OA',
      schedDepTime: '24:20',
      legs: [{ lineId: 'LW', tripNumber: '1099' }],
      accessTimeMin: 4,
    });

    await launchApp({ now: toInstant('00:05', '2026-11-14'), favourites: [favourite] });

    expect(await findText('Leave in 10 min')).toBeOnTheScreen();
  });
});

describe('home station', () => {
  it('is chosen through Station Search from the empty state', async () => {
    await launchApp();

    await pressControl(/Set a home station/);
    await chooseStation('Clarkson');

    expect(await findText('From Clarkson GO')).toBeOnTheScreen();
  });

  it('offers a replacement when it has left the timetable', async () => {
    await launchApp({ prefs: { homeStationId: 'CLOSED' } });

    expect(await findControl(/no longer in the timetable/)).toBeOnTheScreen();
  });

  it('opens its arrivals with one press', async () => {
    await launchApp({ prefs: { homeStationId: 'OA' } });

    await pressControl('Arrivals');

    expect(await findControl('Arrivals', 'radio')).toBeChecked();
  });

  it("counts down by the server's clock when the phone's is 4 minutes fast", async () => {
    const clock = { getNowMs: () => Date.parse(toInstant('08:01')) };

    await launchApp({
      now: toInstant('07:57'),
      prefs: { homeStationId: 'OA' },
      deviceOptions: { clock },
    });

    expect(await findLabel(/^08:00 train.* in 3 minutes/)).toBeOnTheScreen();
  });

  it('puts the countdown on a later row that leaves before a delayed one', async () => {
    await launchApp({
      prefs: { homeStationId: 'OA' },
      feeds: { tripUpdates: [createDelay({ tripId: '1000', delayMin: 10 })] },
    });

    expect(await findLabel(/^08:05 bus.* in 35 minutes/)).toBeOnTheScreen();
  });
});

it('leads from "No favourites yet" to Trip Finder', async () => {
  await launchApp();

  await pressControl(/No favourites yet/);

  expect(await findTestId('screen-TripFinder')).toBeOnTheScreen();
});

it('opens Settings when the server has never answered', async () => {
  await launchApp({ deviceOptions: { isOnline: false } });

  await pressControl('Settings');

  expect(await findControl('Delete my data')).toBeOnTheScreen();
});

it('fetches new data on pull to refresh', async () => {
  const { publishFeeds } = await launchApp();
  await findText('Updated 07:30');
  await publishFeeds({}, toInstant('07:31'));

  pullToRefresh();

  expect(await findText('Updated 07:31')).toBeOnTheScreen();
});

describe('weather', () => {
  it('is requested for coordinates rounded to 0.1°', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await launchApp({ deviceOptions: { position: { lat: 44.3894, lon: -79.6903 } } });

    await waitFor(() =>
      expect(fetchSpy).toHaveBeenCalledWith(
        expect.stringContaining('/weather?lat=44.4&lon=-79.7&'),
        expect.anything(),
      ),
    );
  });

  it('is requested for the home station when location is denied', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await launchApp({
      prefs: { homeStationId: 'OS' },
      deviceOptions: { permissionStatuses: { location: 'denied' } },
    });

    await waitFor(() =>
      expect(fetchSpy).toHaveBeenCalledWith(
        expect.stringContaining('/weather?lat=43.9&lon=-78.9&'),
        expect.anything(),
      ),
    );
  });

  it('is hidden once it is older than 60 minutes', async () => {
    const { device, server } = await launchApp({ now: toInstant('07:30') });
    const weather = await findLabel(/^Weather/);
    device.setOnline(false);
    device.setForeground(false);

    server.clock.setTime(toInstant('08:31'));
    device.setForeground(true);

    await waitFor(() => expect(weather).not.toBeOnTheScreen());
  });
});
