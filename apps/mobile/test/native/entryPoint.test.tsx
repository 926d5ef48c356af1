import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';

import { act, renderAsync, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { Navigation } from 'react-native-navigation';

import { themes } from '../../src/theme/themes';
import { ApplicationMock } from './navigationMock';

// Metro writes this file, so a fresh clone does not have it.
jest.mock('../../buildConfig.json', () => ({ debugServerUrl: 'http://server.invalid' }), {
  virtual: true,
});
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn(),
  requestPermissions: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), setTag: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The entry point never stops, so its timers and requests must not be real.
jest.useFakeTimers();
jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
const addAppearanceListener = jest.spyOn(Appearance, 'addChangeListener');
jest.requireActual('../../index');

it('reaches Onboarding on a first launch with no optional key', async () => {
  await renderAsync(<ApplicationMock entryPoint={jest.fn()} />);

  expect(await screen.findByRole('heading', { name: 'Departure Tracker' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it.each([
  ['mounted screens', 'mergeOptions'],
  ['future screens', 'setDefaultOptions'],
])('darkens the bars of %s when the system turns dark', async (_screens, command) => {
  await renderAsync(<ApplicationMock entryPoint={jest.fn()} />);
  const sendCommand = jest.spyOn(Navigation, command);
  const [emitAppearanceChange] = addAppearanceListener.mock.lastCall;
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('dark');

  act(() => emitAppearanceChange({ colorScheme: 'dark' }));

  expect(sendCommand.mock.lastCall.at(-1)).toMatchObject({
    topBar: { background: { color: themes.dark.colors.surface } },
    bottomTabs: { backgroundColor: themes.dark.colors.surface },
  });
});
