import { NativeModules } from 'react-native';

import { getServerUrl } from './getServerUrl';

const releaseServerUrl = 'https://api.example.com';
const debugServerUrl = 'http://staging.local:4000';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['a simulator', 'localhost'],
  ['an emulator', '10.0.2.2'],
  ['a phone on Wi-Fi', '192.168.1.20'],
])('uses the host of Metro in a debug build on %s', (_device, host) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: `http://${host}:8081/index.bundle?dev=true` });

  expect(getServerUrl({ releaseServerUrl })).toBe(`http://${host}:3000`);
});

it('prefers debugServerUrl in a debug build', () => {
  expect(getServerUrl({ releaseServerUrl, debugServerUrl })).toBe(debugServerUrl);
});

it('ignores debugServerUrl in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(getServerUrl({ releaseServerUrl, debugServerUrl })).toBe(releaseServerUrl);
});
