import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { Row } from '../../components/base/Row';
import { StationField } from '../../components/transit/StationField';
import { useNavigator } from '../../navigation/ScreenContext';
import { useNetwork } from '../../network/NetworkContext';
import type { SearchFieldsProps } from './useSearchForm';

export function StationFields({ fields, onChange, isDisabled }: SearchFieldsProps): ReactNode {
  const navigator = useNavigator();
  const network = useNetwork();
  const { originId, destId } = fields;

  function swapStations(): void {
    onChange({ originId: destId, destId: originId });
  }

  // Choosing the station that is in the other field swaps them, so the two are never equal.
  function chooseOrigin(): void {
    navigator.pushScreen('StationSearch', {
      title: 'From',
      onSelect: ({ id }) => (id === destId ? swapStations() : onChange({ originId: id })),
    });
  }

  function chooseDestination(): void {
    navigator.pushScreen('StationSearch', {
      title: 'To',
      onSelect: ({ id }) => (id === originId ? swapStations() : onChange({ destId: id })),
    });
  }

  return (
    <Row backgroundColor="surface" borderRadius="l" paddingRight="m">
      <Box flex={1}>
        <Card>
          <StationField
            label="From"
            value={network.findStation(originId)?.name}
            disabled={isDisabled}
            onPress={chooseOrigin}
          />
          <StationField
            label="To"
            value={network.findStation(destId)?.name}
            disabled={isDisabled}
            onPress={chooseDestination}
          />
        </Card>
      </Box>
      <IconButton
        icon="arrow-up-down"
        label="Swap stations"
        backgroundColor="surfaceMuted"
        disabled={isDisabled}
        onPress={swapStations}
      />
    </Row>
  );
}
