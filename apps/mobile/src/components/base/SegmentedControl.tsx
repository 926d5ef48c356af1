import type { ReactNode } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Box } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<Value> & { isDisabled?: boolean }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection={isLargeText ? 'column' : 'row'}
      backgroundColor="surfaceMuted"
      borderRadius="m"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            flex={isLargeText ? undefined : 1}
            padding="xs"
            borderRadius="m"
            onPress={() => onChange(option.value)}
          >
            <Box
              flexGrow={1}
              justifyContent="center"
              padding="xs"
              borderRadius="s"
              backgroundColor={isSelected ? 'surfaceRaised' : undefined}
            >
              <Text variant="label" textAlign="center" color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
