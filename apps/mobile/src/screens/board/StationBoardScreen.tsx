import { type ReactNode, useState } from 'react';
import { useDispatch } from 'react-redux';

import { EmptyState } from '../../components/base/EmptyState';
import { ScrollContent } from '../../components/base/ScrollContent';
import { useNavigator } from '../../navigation/ScreenContext';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { useTopBarButton } from '../../navigation/useTopBarButton';
import { useNetwork } from '../../network/NetworkContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { updatePrefs } from '../../store/prefsSlice';
import { useAppSelector } from '../../store/useAppSelector';
import { Board } from './Board';

const WINDOW_MIN = 120;

export function StationBoardScreen({
  stationId,
  initialKind = 'departures',
}: ScreenPropsByName['StationBoard']): ReactNode {
  const navigator = useNavigator();
  const dispatch = useDispatch();
  const [kind, setKind] = useState(initialKind);
  const station = useNetwork().findStation(stationId);
  const isHome = useAppSelector((state) => state.prefs.homeStationId === stationId);

  useScreenTitle(station?.name);
  useTopBarButton({
    icon: isHome ? 'star-filled' : 'star',
    accessibilityLabel: isHome ? 'Remove as home station' : 'Set as home station',
    onPress: () => dispatch(updatePrefs({ homeStationId: isHome ? null : stationId })),
  });

  if (!station) {
    return (
      <ScrollContent>
        <EmptyState
          icon="map-pin-off"
          title="This station is no longer in the timetable"
          message="It may have moved or closed."
          actions={[
            { label: 'Find another station', onPress: () => navigator.resetToTab('Stations') },
          ]}
        />
      </ScrollContent>
    );
  }
  return (
    <Board
      stationId={stationId}
      kind={kind}
      onChangeKind={setKind}
      boardQuery={{ windowMin: WINDOW_MIN }}
    />
  );
}
