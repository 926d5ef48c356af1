import { configure, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createApp } from '../../apps/mobile/src/app/createApp';
import { startNavigation } from '../../apps/mobile/src/native/navigation/startNavigation';
import { createStore } from '../../apps/mobile/src/store/createStore';
import { saveFavourite } from '../../apps/mobile/src/store/favouritesSlice';
import { completeOnboarding } from '../../apps/mobile/src/store/installationSlice';
import { updatePrefs } from '../../apps/mobile/src/store/prefsSlice';
import { setLastSearch } from '../../apps/mobile/src/store/recentsSlice';
import { FakeDevice } from '../../apps/mobile/test/fakes/FakeDevice';
import { startTestServer } from '../../apps/server/test/support/startTestServer';
import { toInstant } from '../../apps/server/test/support/torontoTime';
import { waitUntil } from '../../apps/server/test/support/waitUntil';
import { triggerPolls } from './pollTimers';
import { releaseMemory } from './releaseMemory';
import { renderNavigationMock } from './renderNavigationMock';
import { TRIPS } from './timetable';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

const cleanups = [];

beforeEach(() => {
  // Responses from a real server arrive at any time, so `act` cannot wrap their updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
  jest.restoreAllMocks();
});

afterAll(releaseMemory);

function storeRiderData(device, { prefs, favourites, lastSearch }) {
  const store = createStore(device);
  store.dispatch(completeOnboarding());
  store.dispatch(updatePrefs(prefs));
  store.dispatch(setLastSearch(lastSearch));
  favourites.forEach((favourite) => store.dispatch(saveFavourite(favourite)));
}

async function startProcess(device, serverUrl) {
  const { unmount } = await renderNavigationMock();
  const app = createApp({ device, serverUrl });
  const stopNavigation = startNavigation(app);

  async function stopProcess() {
    stopNavigation();
    unmount();
    await app.queryClient.cancelQueries();
    app.queryClient.clear();
  }
  return { app, stopProcess };
}

/**
 * Starts the real server on a temporary database, and the real screens on a fake phone under the
 * navigation library's mock. Both stop after the test. Unless `isFirstLaunch`, the rider has
 * completed Onboarding with `prefs`, `favourites` and `lastSearch`.
 */
export async function launchApp({
  now = toInstant('07:30'),
  gtfs = {},
  feeds = {},
  prefs = {},
  favourites = [],
  lastSearch = null,
  deviceOptions = {},
  isFirstLaunch = false,
  fontScale = 1,
} = {}) {
  // The Jest preset's default is 2, which selects the large-text layout of every row.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const server = await startTestServer({ now, gtfs: { trips: TRIPS, ...gtfs } });
  cleanups.push(server.stop);

  /** Makes `newFeeds` the operator's data, at the instant `at` if one is given. */
  async function publishFeeds(newFeeds, at) {
    if (at) {
      server.clock.setTime(at);
    }
    server.feedSource.setFeeds(newFeeds);
    await server.pollFeeds();
  }
  await publishFeeds(feeds);

  const device = new FakeDevice({ clock: server.clock, ...deviceOptions });
  if (!isFirstLaunch) {
    storeRiderData(device, { prefs, favourites, lastSearch });
  }
  let appProcess = await startProcess(device, server.url);
  cleanups.push(() => appProcess.stopProcess());

  async function waitForRequests() {
    await waitFor(() => expect(appProcess.app.queryClient.isFetching()).toBe(0));
  }

  async function waitForSync() {
    await waitUntil(() => {
      const { installation, prefs } = appProcess.app.store.getState();
      return prefs.pushToken && installation.confirmedRevision === installation.revision;
    });
  }

  return {
    server,
    device,
    publishFeeds,
    waitForSync,
    waitForRequests,
    pollScreen: async () => {
      await waitForRequests();
      triggerPolls();
      await waitForRequests();
    },
    /** Resolves to every push sent so far. */
    deliverPushes: async () => {
      await waitForSync();
      await server.deliverNotifications();
      return server.pushSender.messages;
    },
    relaunchApp: async () => {
      await appProcess.stopProcess();
      appProcess = await startProcess(device, server.url);
    },
  };
}
