import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Text } from 'react-native';

import { renderWithTheme } from '../../../test/native/renderWithTheme';
import { ScreenRoot } from './ScreenRoot';

it('pads a screen below a top bar by the height that the iOS keyboard covers', async () => {
  await renderWithTheme(
    <ScreenRoot>
      <Text>Content</Text>
    </ScreenRoot>,
  );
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
