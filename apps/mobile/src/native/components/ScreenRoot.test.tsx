import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Text } from 'react-native';

import { renderWithTheme } from '../../../test/native/renderWithTheme';
import { ScreenRoot } from './ScreenRoot';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

function renderScreenRoot() {
  return renderWithTheme(
    <ScreenRoot>
      <Text>Content</Text>
    </ScreenRoot>,
  );
}

it('renders its content before the safe area has been measured', async () => {
  await renderScreenRoot();

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('pads a screen below a top bar by the height that the iOS keyboard covers', async () => {
  await renderScreenRoot();
  fireEvent(screen.root.findByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: {
      frame: { x: 0, y: 100, width: 390, height: 660 },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  });
  const content = screen.root.findByType(KeyboardAvoidingView).findByType('View');
  await fireEventAsync(content, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: 660 } },
  });

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500 } }),
  );

  expect(content).toHaveStyle({ paddingBottom: 100 + 660 - 500 });
});
