import type { ReactNode } from 'react';

import { useIsRowStacked } from '../../hooks/useIsRowStacked';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { LIST_ROW_LAYOUT } from './ListRow';
import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Text } from './Text';

interface StepperRowProps extends RowLabelProps {
  valueMin: number;
  range: { min: number; max: number };
  stepMin: number;
  onChange: (valueMin: number) => void;
}

/** Edits a number of minutes. It cannot produce a value outside `range`. */
export function StepperRow({
  label,
  description,
  valueMin,
  range,
  stepMin,
  onChange,
}: StepperRowProps): ReactNode {
  const isStacked = useIsRowStacked();
  const spokenValue = `${valueMin} minutes`;
  return (
    <Box {...LIST_ROW_LAYOUT} flexWrap={isStacked ? 'wrap' : 'nowrap'}>
      <RowLabel label={label} description={description} />
      <Row backgroundColor="surfaceMuted" borderRadius="m">
        <IconButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          aria-valuetext={spokenValue}
          disabled={valueMin <= range.min}
          backgroundColor="surfaceMuted"
          onPress={() => onChange(Math.max(range.min, valueMin - stepMin))}
        />
        <Text variant="label" aria-label={spokenValue} textAlign="center" minWidth={56}>
          {valueMin} min
        </Text>
        <IconButton
          icon="plus"
          label={`Increase ${label.toLowerCase()}`}
          aria-valuetext={spokenValue}
          disabled={valueMin >= range.max}
          backgroundColor="surfaceMuted"
          onPress={() => onChange(Math.min(range.max, valueMin + stepMin))}
        />
      </Row>
    </Box>
  );
}
