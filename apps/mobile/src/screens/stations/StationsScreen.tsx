import type { Station } from '@departure-tracker/domain';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { useNavigator } from '../../navigation/ScreenContext';
import { addRecentStation } from '../../store/recentsSlice';
import { NearestStations } from './NearestStations';
import { StationSearch } from './StationSearch';

export function StationsScreen(): ReactNode {
  const navigator = useNavigator();
  const dispatch = useDispatch();

  function openBoard(station: Station): void {
    dispatch(addRecentStation(station.id));
    navigator.pushScreen('StationBoard', { stationId: station.id });
  }

  return (
    <StationSearch onSelect={openBoard}>
      <NearestStations onSelect={openBoard} />
    </StationSearch>
  );
}
