import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { setImmediate as flushImmediates } from 'node:timers/promises';
import { Navigation } from 'react-native-navigation';

import { ApplicationMock, VISIBLE_SCREEN_TEST_ID } from '../../../test/native/navigationMock';
import { SCREEN_TITLES } from '../../app/screenTitles';
import { createRootNavigator } from './createRootNavigator';
import { createScreenNavigator } from './createScreenNavigator';
import { createDefaultOptions } from './options';
import { VisibleScreenTracker } from './VisibleScreenTracker';

const monitoring = { captureError: jest.fn() };
const tracker = new VisibleScreenTracker();
const rootNavigator = createRootNavigator(tracker, monitoring);

/** The mock reports the first appearance of a screen in an immediate after it has mounted. */
async function runCommand(command) {
  await act(async () => command());
  await flushImmediates();
}

function getVisibleScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

function getVisibleTitle() {
  return getVisibleScreen().getAllByText(/./)[0];
}

function createVisibleNavigator() {
  return createScreenNavigator(tracker.findComponentId(), monitoring);
}

beforeAll(() => {
  Navigation.setDefaultOptions(createDefaultOptions('light'));
  for (const name of Object.keys(SCREEN_TITLES)) {
    Navigation.registerComponent(name, () => () => null);
  }
});

beforeEach(async () => {
  render(<ApplicationMock entryPoint={jest.fn()} />);
  await runCommand(rootNavigator.showTabs);
});

describe('screen navigator', () => {
  it('pushes one screen for a double tap', async () => {
    const navigator = createVisibleNavigator();

    await runCommand(() => {
      navigator.pushScreen('Settings', {});
      navigator.pushScreen('Settings', {});
    });

    expect(screen.getAllByText('Settings')).toHaveLength(1);
  });

  it('pushes again after the pushed screen has popped', async () => {
    const navigator = createVisibleNavigator();
    await runCommand(() => navigator.pushScreen('History', {}));
    await runCommand(createVisibleNavigator().popScreen);

    await runCommand(() => navigator.pushScreen('Settings', {}));

    expect(getVisibleTitle()).toHaveTextContent('Settings');
  });

  it('pops both stacks to their roots when resetting to another tab', async () => {
    await runCommand(() => rootNavigator.pushScreen('Settings', {}));
    fireEvent.press(getVisibleScreen().getByTestId('tab-Favourites'));
    await runCommand(() => rootNavigator.pushScreen('Settings', {}));

    await runCommand(() => createVisibleNavigator().resetToTab('Dashboard'));

    expect(getVisibleTitle()).toHaveTextContent('Dashboard');
    expect(screen.queryByText('Settings')).toBeNull();
  });

  it('sets the title', async () => {
    await runCommand(() => createVisibleNavigator().setTitle('Oakville'));

    expect(getVisibleTitle()).toHaveTextContent('Oakville');
  });

  it('calls only the latest top bar button', async () => {
    const navigator = createVisibleNavigator();
    const firstButton = { icon: 'star', accessibilityLabel: 'Add', onPress: jest.fn() };
    const secondButton = { icon: 'star-filled', accessibilityLabel: 'Edit', onPress: jest.fn() };
    await runCommand(() => navigator.setTopBarButton(firstButton));
    await runCommand(() => navigator.setTopBarButton(secondButton));

    fireEvent.press(getVisibleScreen().getByTestId('top-bar-button'));

    expect(firstButton.onPress).not.toHaveBeenCalled();
    expect(secondButton.onPress).toHaveBeenCalledTimes(1);
  });
});

describe('root navigator', () => {
  it('pushes onto the selected tab', async () => {
    fireEvent.press(getVisibleScreen().getByTestId('tab-Map'));

    await runCommand(() => rootNavigator.pushScreen('Settings', {}));

    expect(getVisibleTitle()).toHaveTextContent('Settings');
  });

  it('pushes onto the first tab before any tab has appeared', async () => {
    await runCommand(async () => {
      await rootNavigator.showTabs();
      rootNavigator.pushScreen('Settings', {});
    });

    expect(getVisibleTitle()).toHaveTextContent('Settings');
  });
});

describe('visibility', () => {
  it('is false for a screen that another covers', async () => {
    const dashboardId = tracker.findComponentId();

    await runCommand(() => rootNavigator.pushScreen('Settings', {}));

    expect(tracker.findVisibility(dashboardId)).toBe(false);
  });

  it('is true again after the back button', async () => {
    const dashboardId = tracker.findComponentId();
    await runCommand(() => rootNavigator.pushScreen('Settings', {}));

    fireEvent.press(getVisibleScreen().getByTestId('back-button'));

    expect(tracker.findVisibility(dashboardId)).toBe(true);
  });
});
