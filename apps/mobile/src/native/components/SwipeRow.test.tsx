import 'react-native-gesture-handler/jestSetup';

import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView, Pressable } from 'react-native-gesture-handler';

import { renderWithTheme } from '../../../test/native/renderWithTheme';
import { SwipeRow } from './SwipeRow';

function renderRow(onDelete) {
  return renderWithTheme(
    <GestureHandlerRootView>
      <SwipeRow onDelete={onDelete}>
        <Text>08:21</Text>
      </SwipeRow>
    </GestureHandlerRootView>,
  );
}

it('hides its button from screen readers', async () => {
  await renderRow(jest.fn());

  expect(screen.queryByText('Delete')).toBeNull();
});

it('calls onDelete when its button is pressed', async () => {
  const onDelete = jest.fn();
  await renderRow(onDelete);

  // A closed row blocks touch events, and Jest cannot swipe.
  screen.UNSAFE_getByType(Pressable).props.onPress();

  expect(onDelete).toHaveBeenCalledTimes(1);
});
