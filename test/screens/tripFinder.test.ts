import { createDelay } from '../../apps/server/test/factories/createSnapshot';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { chooseStation, pickDate, pickTime, searchTrips } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { launchWithSearch } from '../support/launchWithSearch';
import {
  findControl,
  findLabel,
  findTestId,
  findText,
  listRowLabels,
  openTab,
  pressControl,
} from '../support/ui';

it('labels a through train as the same train, and a transfer as one change', async () => {
  await launchWithSearch('OA', 'PIN');

  expect((await listRowLabels()).slice(0, 2)).toEqual([
    '08:00 train, arrives 09:15, 75 minutes, same train, scheduled.',
    '08:20 train, arrives 09:38, 78 minutes, 1 change, scheduled.',
  ]);
});

it('shows the next onward arrival for a missed connection', async () => {
  await launchWithSearch('OA', 'PIN', {
    feeds: { tripUpdates: [createDelay({ tripId: '1002', delayMin: 10 })] },
  });

  expect(await listRowLabels(/^08:30/)).toEqual([
    expect.stringContaining('arrives 10:08, 98 minutes, 1 change, connection missed'),
  ]);
});

it('reverses the stations with the swap button', async () => {
  await launchWithSearch('OA', 'UN');

  await pressControl('Swap stations');

  expect(await listRowLabels(/^(From|To):/)).toEqual(['From: Union Station GO', 'To: Oakville GO']);
});

it('swaps the stations when the origin is chosen as the destination', async () => {
  await launchWithSearch('OA', 'UN');

  await pressControl(/^To:/);
  await chooseStation('Oakville');

  expect(await listRowLabels(/^(From|To):/)).toEqual(['From: Union Station GO', 'To: Oakville GO']);
});

it('remembers the last search after a relaunch', async () => {
  const { relaunchApp } = await launchApp();
  await searchTrips('Oakville', 'Union');

  await relaunchApp();
  await openTab('TripFinder');

  expect(await listRowLabels(/^(From|To):/)).toEqual(['From: Oakville GO', 'To: Union Station GO']);
});

it('finds a run that is under way through "Earlier trips"', async () => {
  await launchWithSearch('OA', 'UN', { now: toInstant('08:10') });

  await pressControl('Earlier trips');

  expect(
    await findLabel('08:00 train, arrives 08:30, 30 minutes, direct, scheduled, Departed.'),
  ).toBeOnTheScreen();
});

it('starts from now again when the rider returns hours after "Earlier trips"', async () => {
  const { device, publishFeeds } = await launchWithSearch('OA', 'UN', { now: toInstant('08:10') });
  await pressControl('Earlier trips');
  await findLabel(/Yesterday/);
  device.setForeground(false);
  await publishFeeds({}, toInstant('09:50'));

  device.setForeground(true);
  await findText('Updated 09:50');

  const [firstResult] = await listRowLabels();
  expect(firstResult).toBe('10:00 train, arrives 10:30, 30 minutes, direct, scheduled.');
});

it('gives the update time of the oldest page', async () => {
  const { publishFeeds } = await launchWithSearch('OA', 'UN', { now: toInstant('08:10:50') });
  await findText('Updated 08:10');
  await publishFeeds({}, toInstant('08:11:10'));

  await pressControl('Earlier trips');
  await findLabel(/Yesterday/);

  expect(await findText(/^Updated/)).toHaveTextContent('Updated 08:10');
});

it('asks for a time when "Arrive by" replaces "Leave now"', async () => {
  await launchApp();
  await openTab('TripFinder');

  await pressControl('Arrive by', 'radio');

  expect(await findTestId('time-picker')).toBeOnTheScreen();
});

it('lists the last trip that is in time first for "Arrive by"', async () => {
  const { waitForRequests } = await launchWithSearch('OA', 'UN');

  await pressControl('Arrive by', 'radio');
  await pickTime('09:45');
  await waitForRequests();

  const [firstResult] = await listRowLabels();
  expect(firstResult).toContain('09:00 train, arrives 09:30');
});

it('offers dates from today to 30 days ahead', async () => {
  await launchApp();
  await openTab('TripFinder');

  await pressControl('Leave at', 'radio');
  await pressControl(/^Date:/);

  expect((await findTestId('date-picker')).props).toMatchObject({
    minDate: '2026-11-09',
    maxDate: '2026-12-09',
  });
});

it('says that the timetable is not published for a date after its end', async () => {
  await launchWithSearch('OA', 'UN', { gtfs: { endDate: '2026-11-27' } });

  await pressControl('Leave at', 'radio');
  await pickDate('2026-11-30');

  expect(await findText('Timetable not published yet')).toBeOnTheScreen();
});

it('says that the timetable is not published after the last trip of its last day', async () => {
  await launchWithSearch('OA', 'UN', {
    now: toInstant('12:00', '2026-11-27'),
    gtfs: { endDate: '2026-11-27' },
  });

  expect(await findText('Timetable not published yet')).toBeOnTheScreen();
});

it('offers the searches to and from the hub when no trip is found', async () => {
  await launchWithSearch('OA', 'ML');

  await pressControl('Union Station to Milton');

  expect(await findLabel(/^08:10 bus, arrives 09:20/)).toBeOnTheScreen();
});

it('is disabled while offline', async () => {
  const { device } = await launchWithSearch('OA', 'UN');

  device.setOnline(false);
  await findText(/^No connection/);

  expect(await findControl(/^From:/)).toBeDisabled();
});
