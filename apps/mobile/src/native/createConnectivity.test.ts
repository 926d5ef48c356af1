import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  { isConnected: true, isOnline: true },
  { isConnected: false, isOnline: false },
  { isConnected: null, isOnline: true },
])('reports isOnline $isOnline when isConnected is $isConnected', ({ isConnected, isOnline }) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(isOnline);
});
