import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from '../../components/base/Text';
import type { SwipeRowProps } from '../../platform/DeviceComponents';
import { useTheme } from '../../theme/useTheme';

export function SwipeRow({ onDelete, children }: SwipeRowProps): ReactElement {
  const { colors, spacing } = useTheme();

  function renderDeleteButton(): ReactElement {
    return (
      <Pressable
        // Screen readers delete through the row's accessibility action.
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        onPress={onDelete}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors.danger, paddingHorizontal: spacing.xl },
          pressed && styles.pressed,
        ]}
      >
        <Text variant="heading" color="textInverse">
          Delete
        </Text>
      </Pressable>
    );
  }

  return (
    <Swipeable
      renderRightActions={renderDeleteButton}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  pressed: { opacity: 0.8 },
});
