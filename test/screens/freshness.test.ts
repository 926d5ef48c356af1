import { createFavourite } from '../../apps/server/test/factories/createFavourite';
import { createCancellation, createDelay } from '../../apps/server/test/factories/createSnapshot';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { waitUntil } from '../../apps/server/test/support/waitUntil';
import { openHubBoard } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { failRequests } from '../support/requests';
import {
  findLabel,
  findTestId,
  findText,
  getVisibleScreen,
  listRowLabels,
  openTab,
  pressBack,
  pressControl,
} from '../support/ui';

const ON_TIME_FEEDS = { tripUpdates: [createDelay({ tripId: '1001', delayMin: 0 })] };

describe('a failed realtime feed', () => {
  async function openBoardDuringOutage(feeds) {
    const { server, pollScreen } = await launchApp({ feeds });
    await openHubBoard();
    server.feedSource.setFailure('tripUpdates');
    await server.pollFeeds();
    await pollScreen();
    await findText('Live times unavailable');
  }

  it('keeps a delay visible', async () => {
    await openBoardDuringOutage({ tripUpdates: [createDelay({ tripId: '1001', delayMin: 12 })] });

    expect(await findText('Delayed +12 min')).toBeOnTheScreen();
  });

  it('labels nothing "On time"', async () => {
    await openBoardDuringOutage(ON_TIME_FEEDS);

    expect(getVisibleScreen().queryByText('On time')).toBeNull();
  });
});

describe('an unreachable server', () => {
  it('leaves the last board under a banner', async () => {
    const { pollScreen } = await launchApp();
    await openHubBoard();
    failRequests();

    await pollScreen();

    expect(
      await findText('Live times unavailable — showing last update at 07:30'),
    ).toBeOnTheScreen();
    expect(await listRowLabels()).toHaveLength(4);
  });

  it('is reported on Favourites when no status has loaded', async () => {
    failRequests('/next-runs');
    await launchApp({ favourites: [createFavourite()] });

    await openTab('Favourites');
    await findTestId('screen-Favourites');

    expect(await findText('Live times unavailable')).toBeOnTheScreen();
  });

  it('offers a retry for a board that never loaded', async () => {
    await launchApp();
    await openHubBoard();
    const fetchSpy = failRequests();
    await pressControl('Arrivals', 'radio');
    await findText('Couldn’t load this');
    fetchSpy.mockRestore();

    await pressControl('Try again');

    expect(await findText('From Burlington')).toBeOnTheScreen();
  });
});

describe('a cold start before any response', () => {
  let endRequests;

  async function relaunchWithoutResponses() {
    const { device, relaunchApp } = await launchApp({ feeds: ON_TIME_FEEDS });
    await waitUntil(() => device.storedItems.get('queryCache')?.includes('boardRows'));
    jest
      .spyOn(globalThis, 'fetch')
      .mockReturnValue(new Promise((resolve) => (endRequests = resolve)));
    await relaunchApp();
  }

  afterEach(() => endRequests(Response.error()));

  it('renders the cached Dashboard', async () => {
    await relaunchWithoutResponses();

    expect(await findText('Updated 07:30 · Refreshing…')).toBeOnTheScreen();
  });

  it('presents no cached row as on time, or with a countdown', async () => {
    await relaunchWithoutResponses();

    expect(await listRowLabels(/^07:50/)).toEqual([
      '07:50 train to Burlington GO, scheduled, platform to be announced.',
    ]);
  });
});

describe("the Dashboard's banner", () => {
  it.each([
    ['favourites', '/next-runs'],
    ['home station', '/stations/OA/'],
  ])('reports a failure of the %s alone', async (_sectionName, urlPart) => {
    const { pollScreen } = await launchApp({
      favourites: [createFavourite()],
      prefs: { homeStationId: 'OA' },
    });
    await findText('Updated 07:30');
    failRequests(urlPart);

    await pollScreen();

    expect(await findText(/^Live times unavailable/)).toBeOnTheScreen();
  });

  it('gives the time of the oldest section', async () => {
    const { device, publishFeeds } = await launchApp({ favourites: [createFavourite()] });
    await findText('Leave in 14 min');
    await publishFeeds({}, toInstant('07:40'));
    await openHubBoard();
    await findText('Updated 07:40');

    device.setOnline(false);
    await pressBack();

    expect(await findText('No connection — showing last update at 07:30')).toBeOnTheScreen();
  });
});

describe('a next run that was cached yesterday', () => {
  async function returnOffline({ cachedOn, returnsOn, feeds }) {
    const { device, server } = await launchApp({
      now: toInstant('07:30', cachedOn),
      favourites: [createFavourite({ daysOfWeek: [1, 2, 3, 4, 5] })],
      feeds,
    });
    await findLabel(/^08:00 train to Union/);
    device.setForeground(false);
    device.setOnline(false);
    server.clock.setTime(toInstant('07:30', returnsOn));
    device.setForeground(true);
    await findText('Updated 07:30 (Yesterday)');
  }

  it('does not lead the Dashboard with its cancellation', async () => {
    await returnOffline({
      cachedOn: '2026-11-09',
      returnsOn: '2026-11-10',
      feeds: { tripUpdates: [createCancellation({ tripId: '1000' })] },
    });

    expect(getVisibleScreen().queryByText('08:00 cancelled')).toBeNull();
  });

  it('does not repeat on Monday that it was not running on Sunday', async () => {
    await returnOffline({ cachedOn: '2026-11-08', returnsOn: '2026-11-09' });

    expect(getVisibleScreen().queryByText(/Not running today/)).toBeNull();
  });
});

it('drops the cached leave time of a favourite that is edited offline', async () => {
  const { device, server } = await launchApp({ favourites: [createFavourite()] });
  await findText('Leave by 07:44 for the 08:00');
  device.setOnline(false);
  server.clock.setTime(toInstant('07:31'));
  await openTab('Favourites');
  await pressControl(/^08:00 train from/);

  await pressControl('Increase door to platform');
  await pressControl('Save favourite');
  await findTestId('screen-Favourites');
  await openTab('Dashboard');
  await findTestId('screen-Dashboard');

  expect(getVisibleScreen().queryByText(/07:44/)).toBeNull();
});
