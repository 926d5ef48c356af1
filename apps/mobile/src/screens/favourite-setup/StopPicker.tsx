import { type ReactNode, useState } from 'react';

import { Box } from '../../components/base/Box';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { RowLabel } from '../../components/base/RowLabel';
import { StationField } from '../../components/transit/StationField';
import { useNetwork } from '../../network/NetworkContext';
import { MIN_TOUCH_SIZE } from '../../theme/sizes';

interface StopPickerProps {
  label: string;
  stationId: string;
  optionIds: string[];
  onSelect: (stationId: string) => void;
}

/** A station field that expands into the list of stops to choose from. */
export function StopPicker({ label, stationId, optionIds, onSelect }: StopPickerProps): ReactNode {
  const network = useNetwork();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasChoice = optionIds.length > 1;
  const icon = isExpanded ? 'chevron-up' : 'chevron-down';

  function selectStation(optionId: string): void {
    setIsExpanded(false);
    onSelect(optionId);
  }

  return (
    <Box>
      <StationField
        label={label}
        value={network.getStationName(stationId)}
        icon={hasChoice ? icon : undefined}
        disabled={!hasChoice}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Box
          role="radiogroup"
          aria-label={label}
          marginHorizontal="m"
          marginBottom="m"
          borderRadius="m"
          overflow="hidden"
          backgroundColor="background"
        >
          {optionIds.map((optionId) => (
            <ListRow
              key={optionId}
              role="radio"
              aria-checked={optionId === stationId}
              minHeight={MIN_TOUCH_SIZE}
              onPress={() => selectStation(optionId)}
            >
              <RowLabel label={network.getStationName(optionId)} />
              {optionId === stationId && <Icon name="check" colour="accent" />}
            </ListRow>
          ))}
        </Box>
      )}
    </Box>
  );
}
