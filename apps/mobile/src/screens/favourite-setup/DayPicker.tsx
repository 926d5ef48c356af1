import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { DAYS_OF_WEEK, formatDaysOfWeek } from '../../presentation/formatDaysOfWeek';

interface DayPickerProps {
  daysOfWeek: number[];
  /** The trip leaves on the calendar day after its service date. */
  isAfterMidnight: boolean;
  onChange: (daysOfWeek: number[]) => void;
}

export function DayPicker({ daysOfWeek, isAfterMidnight, onChange }: DayPickerProps): ReactNode {
  function toggleDay(dayOfWeek: number): void {
    onChange(
      daysOfWeek.includes(dayOfWeek)
        ? daysOfWeek.filter((day) => day !== dayOfWeek)
        : [...daysOfWeek, dayOfWeek].sort(),
    );
  }

  return (
    <Box paddingVertical="m" gap="s">
      <Row justifyContent="space-between" flexWrap="wrap" paddingHorizontal="l" columnGap="s">
        <Text>Days you ride</Text>
        <Text variant="detail">{formatDaysOfWeek(daysOfWeek)}</Text>
      </Row>
      <Row flexWrap="wrap" justifyContent="center">
        {DAYS_OF_WEEK.map(({ dayOfWeek, name }) => {
          const isSelected = daysOfWeek.includes(dayOfWeek);
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              padding="xxs"
              backgroundColor="surface"
              onPress={() => toggleDay(dayOfWeek)}
            >
              <Box
                flexGrow={1}
                justifyContent="center"
                padding="xs"
                borderRadius="m"
                backgroundColor={isSelected ? 'accent' : 'surfaceMuted'}
              >
                <Text
                  variant={isSelected ? 'badge' : 'caption'}
                  textAlign="center"
                  color={isSelected ? 'onAccent' : 'textMuted'}
                >
                  {name.slice(0, 3)}
                </Text>
              </Box>
            </Touchable>
          );
        })}
      </Row>
      {isAfterMidnight && (
        <Text variant="detail" paddingHorizontal="l">
          This trip leaves after midnight, so Fri means Friday night.
        </Text>
      )}
    </Box>
  );
}
