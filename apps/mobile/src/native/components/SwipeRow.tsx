import { useTheme } from '@shopify/restyle';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SwipeRowProps } from '../../platform/DeviceComponents';
import type { Theme } from '../../theme/themes';

export function SwipeRow({ onDelete, children }: SwipeRowProps): ReactElement {
  const { colors, spacing, textVariants } = useTheme<Theme>();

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
        <Text
          style={[
            styles.label,
            { color: colors.textInverse, fontSize: textVariants.heading.fontSize },
          ]}
        >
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
  label: { fontWeight: '600' },
});
