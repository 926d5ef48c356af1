import type { Journey } from '@departure-tracker/domain';
import { memo, type ReactNode } from 'react';

import { useOpenJourney } from '../../navigation/useOpenJourney';
import { formatDuration } from '../../presentation/formatDuration';
import { getSearchResultDisplay } from '../../presentation/SearchResultDisplay';
import { Box } from '../base/Box';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { useDisplayContext } from '../live/FreshnessProvider';
import { LineBadge } from './LineBadge';
import { MODE_ICONS } from './modeIcons';
import { StatusChip } from './StatusChip';

export const JourneyRow = memo(function JourneyRow({ journey }: { journey: Journey }): ReactNode {
  const openJourney = useOpenJourney();
  const context = useDisplayContext();
  const { status, detail, isRemoved, ...display } = getSearchResultDisplay(journey, context);
  const timeColour = display.hasDeparted ? 'textMuted' : 'text';
  return (
    <ListRow aria-label={display.spokenText} onPress={() => openJourney(journey)}>
      <Box flex={1} gap="xs" paddingVertical="xs">
        <Row justifyContent="space-between" flexWrap="wrap" columnGap="s">
          <Text
            variant="time"
            color={isRemoved ? 'danger' : timeColour}
            textDecorationLine={isRemoved ? 'line-through' : 'none'}
            flexShrink={1}
          >
            {display.departureTime} → {display.arrivalTime}
          </Text>
          <Text variant="detail">{formatDuration(display.durationMin)}</Text>
        </Row>
        <Row flexWrap="wrap" gap="xs">
          <Icon name={MODE_ICONS[display.mode]} size={18} />
          {journey.legs.map((leg) => (
            <LineBadge
              key={leg.tripId}
              line={context.network.getLine(leg.lineId)}
              branch={leg.branch}
            />
          ))}
          <Text variant="detail" flexGrow={1} marginLeft="xxs">
            {display.connection}
          </Text>
          {status && <StatusChip status={status} />}
        </Row>
        {detail !== '' && <Text variant="detail">{detail}</Text>}
      </Box>
    </ListRow>
  );
});
