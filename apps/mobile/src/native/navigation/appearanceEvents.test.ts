import { setImmediate as flushPromises } from 'node:timers/promises';
import { Navigation } from 'react-native-navigation';

import { createRootNavigator } from './createRootNavigator';
import { VisibleScreenTracker } from './VisibleScreenTracker';

// The library's own mock has no activity, so it cannot emit Android's sequences of events.
jest.mock('react-native-navigation', () => {
  const events = {
    registerComponentDidAppearListener: jest.fn(),
    registerComponentDidDisappearListener: jest.fn(),
  };
  return {
    Navigation: { events: () => events, push: jest.fn(async () => ''), setRoot: jest.fn() },
  };
});

function emitAppearance(componentId) {
  const [listener] = Navigation.events().registerComponentDidAppearListener.mock.lastCall;
  listener({ componentId });
}

function emitDisappearance(componentId) {
  const [listener] = Navigation.events().registerComponentDidDisappearListener.mock.lastCall;
  listener({ componentId });
}

beforeEach(() => jest.clearAllMocks());

describe('a screen requested while the Android activity is paused', () => {
  function createPausedNavigator(componentId) {
    const navigator = createRootNavigator(new VisibleScreenTracker(), { captureError: jest.fn() });
    emitAppearance(componentId);
    emitDisappearance(componentId);
    return navigator;
  }

  function listPushTargets() {
    return Navigation.push.mock.calls.map(([componentId]) => componentId);
  }

  it('is pushed onto the selected tab when the activity resumes', () => {
    createPausedNavigator('map').pushScreen('History', {});

    emitAppearance('map');

    expect(listPushTargets()).toEqual(['map']);
  });

  it('is pushed onto the new root when the activity has been destroyed', async () => {
    const navigator = createPausedNavigator('old-dashboard');
    navigator.pushScreen('History', {});

    await navigator.showTabs();
    emitAppearance('new-dashboard');

    expect(listPushTargets()).toEqual(['new-dashboard']);
  });

  it('is pushed onto the next screen to appear when the first no longer exists', async () => {
    createPausedNavigator('old-dashboard').pushScreen('History', {});
    Navigation.push.mockRejectedValueOnce(new Error('Stack old-dashboard not found'));
    emitAppearance('old-dashboard');
    await flushPromises();

    emitAppearance('new-dashboard');

    expect(listPushTargets()).toEqual(['old-dashboard', 'new-dashboard']);
  });

  it('is not pushed again when it appears', () => {
    createPausedNavigator('map').pushScreen('History', {});
    emitAppearance('map');

    emitAppearance('history');

    expect(Navigation.push).toHaveBeenCalledTimes(1);
  });
});

it('keeps the selected tab visible when a pop ends in a hidden tab', () => {
  const tracker = new VisibleScreenTracker();
  emitAppearance('selected-tab');

  emitAppearance('hidden-tab');

  expect(tracker.findVisibility('selected-tab')).toBe(true);
});
