import { mockNativeComponents } from 'react-native-navigation/Mock';

export { ApplicationMock, VISIBLE_SCREEN_TEST_ID } from 'react-native-navigation/Mock';

// The library's mock calls `connect()`, which remx 4 keeps as an alias that prints a warning.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return { ...remx, connect: () => remx.observer };
});

mockNativeComponents();
