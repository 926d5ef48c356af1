import type { Station } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { RowLabel } from '../../components/base/RowLabel';
import { MODE_ICONS } from '../../components/transit/modeIcons';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinDetails, joinSpokenText } from '../../presentation/joinText';
import { formatDistance } from '../../presentation/units';
import { useAppSelector } from '../../store/useAppSelector';

/** Bus stops often share a name, so they show the code on their sign. */
function formatStationType({ modes, code }: Station): string {
  if (!modes.includes('train')) {
    return `Bus stop ${code}`;
  }
  return modes.includes('bus') ? 'Trains and buses' : 'Trains';
}

interface StationRowProps {
  station: Station;
  distanceMetres?: number;
  onSelect: (station: Station) => void;
}

export function StationRow({ station, distanceMetres, onSelect }: StationRowProps): ReactNode {
  const { units, homeStationId } = useAppSelector((state) => state.prefs);
  const isLargeText = useIsLargeText();
  const isRail = station.modes.includes('train');
  const details = [
    distanceMetres !== undefined && formatDistance(distanceMetres, units),
    station.id === homeStationId && 'Home',
    formatStationType(station),
  ];
  return (
    <ListRow
      aria-label={joinSpokenText(station.name, ...details)}
      onPress={() => onSelect(station)}
    >
      {!isLargeText && (
        <Box
          padding="s"
          borderRadius="m"
          backgroundColor={isRail ? 'accentSurface' : 'surfaceMuted'}
        >
          <Icon
            name={MODE_ICONS[isRail ? 'train' : 'bus']}
            colour={isRail ? 'accent' : 'textMuted'}
          />
        </Box>
      )}
      <RowLabel label={station.name} description={joinDetails(...details)} />
      {!isLargeText && <Icon name="chevron-right" />}
    </ListRow>
  );
}
