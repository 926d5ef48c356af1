import { fakeComponents } from '../../apps/mobile/test/fakes/fakeComponents';
import { createDelay } from '../../apps/server/test/factories/createSnapshot';
import { waitUntil } from '../../apps/server/test/support/waitUntil';
import { openHubBoard } from '../support/flows';
import { launchApp } from '../support/launchApp';
import { listPollIntervalsMs } from '../support/pollTimers';
import { createInstant } from '../support/timetable';
import {
  findTestId,
  findText,
  getVisibleScreen,
  listRowLabels,
  openTab,
  pressBack,
  pressControl,
} from '../support/ui';

const ON_TIME_FEEDS = { tripUpdates: [createDelay({ tripId: '1001', delayMin: 0 })] };

function failRequests() {
  return jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
}

describe('polling', () => {
  it('refreshes only the visible Hub Board, every 30 seconds', async () => {
    const { waitForRequests } = await launchApp({ prefs: { homeStationId: 'OA' } });

    await openHubBoard();
    await waitForRequests();

    expect(listPollIntervalsMs()).toEqual([30_000]);
  });

  it('refreshes the map every 15 seconds', async () => {
    await launchApp();

    await openTab('Map');
    await findText('No vehicles nearby');

    expect(listPollIntervalsMs()).toEqual([15_000]);
  });

  it('sends no request in the background', async () => {
    const { device, pollScreen, waitForSync } = await launchApp();
    await openHubBoard();
    await waitForSync();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    device.setForeground(false);
    await pollScreen();

    expect(fetchSpy).not.toHaveBeenCalledWith(
      expect.stringContaining('/departures'),
      expect.anything(),
    );
  });

  it('refetches on return to the foreground', async () => {
    const { device, publishFeeds } = await launchApp();
    await findText('Updated 07:30');
    device.setForeground(false);
    await publishFeeds({}, createInstant('07:40'));

    device.setForeground(true);

    expect(await findText('Updated 07:40')).toBeOnTheScreen();
  });

  it('refetches on return to a screen', async () => {
    const { publishFeeds } = await launchApp();
    await findText('Updated 07:30');
    await pressControl('Settings');
    await publishFeeds({}, createInstant('07:40'));

    await pressBack();

    expect(await findText('Updated 07:40')).toBeOnTheScreen();
  });

  it('backs off 5, 15 and then 60 seconds while requests fail', async () => {
    const { pollScreen } = await launchApp();
    await openHubBoard();
    failRequests();
    const intervalsMs = [];

    for (let pollCount = 0; pollCount < 4; pollCount += 1) {
      await pollScreen();
      intervalsMs.push(...listPollIntervalsMs());
    }

    expect(intervalsMs).toEqual([5000, 15_000, 60_000, 60_000]);
  });

  it('re-renders no row when a poll returns the same rows', async () => {
    const Icon = jest.fn(fakeComponents.Icon);
    const { pollScreen, publishFeeds, waitForRequests } = await launchApp({
      feeds: ON_TIME_FEEDS,
      deviceOptions: { components: { ...fakeComponents, Icon } },
    });
    await openHubBoard();
    await findTestId('icon-radio');
    await waitForRequests();
    await publishFeeds(ON_TIME_FEEDS, createInstant('07:31'));
    Icon.mockClear();

    await pollScreen();
    await findText('Updated 07:31');

    // Only a row draws the radio icon.
    expect(Icon.mock.calls.map(([props]) => props.name)).not.toContain('radio');
  });
});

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
