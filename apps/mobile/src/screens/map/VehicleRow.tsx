import type { VehiclePosition } from '@departure-tracker/domain';
import { memo, type ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { MODE_ICONS } from '../../components/transit/modeIcons';
import { RunTitle } from '../../components/transit/RunTitle';
import { StatusText } from '../../components/transit/StatusText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNavigator } from '../../navigation/ScreenContext';
import { joinSpokenText } from '../../presentation/joinText';
import { selectStatusLabel } from '../../presentation/StatusLabel';

interface VehicleRowProps {
  vehicle: VehiclePosition;
  distance?: string;
}

export const VehicleRow = memo(function VehicleRow({
  vehicle,
  distance,
}: VehicleRowProps): ReactNode {
  const navigator = useNavigator();
  const isLargeText = useIsLargeText();
  const { network, freshness } = useDisplayContext();
  const { tripId, serviceDate, branch, headsign } = vehicle;
  const line = network.getLine(vehicle.lineId);
  const status = selectStatusLabel(vehicle, freshness);
  return (
    <ListRow
      aria-label={joinSpokenText(
        `${line.name} ${line.mode} to ${headsign}`,
        status.spokenText,
        distance && `${distance} away`,
      )}
      onPress={() =>
        navigator.pushScreen('TripDetail', { journeyReference: { tripId, serviceDate } })
      }
    >
      {!isLargeText && <Icon name={MODE_ICONS[line.mode]} size={22} />}
      <Box flex={1} gap="xs" paddingVertical="xxs">
        <RunTitle line={line} branch={branch} title={headsign} />
        <Row flexWrap="wrap" columnGap="m">
          <StatusText status={status} />
          {distance !== undefined && (
            <Text variant="detail" color="text">
              {distance}
            </Text>
          )}
        </Row>
      </Box>
      {!isLargeText && <Icon name="chevron-right" />}
    </ListRow>
  );
});
