import type { ReactNode } from 'react';

import { Box } from './Box';
import { Row } from './Row';
import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} flexWrap="wrap" columnGap="xs">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            flexShrink={1}
            paddingVertical="xxs"
            backgroundColor="background"
            onPress={() => onChange(option.value)}
          >
            <Box
              paddingHorizontal="m"
              paddingVertical="s"
              borderRadius="full"
              backgroundColor={isSelected ? 'text' : 'surface'}
            >
              <Text
                variant={isSelected ? 'label' : 'detail'}
                textAlign="center"
                color={isSelected ? 'textInverse' : 'text'}
              >
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Row>
  );
}
