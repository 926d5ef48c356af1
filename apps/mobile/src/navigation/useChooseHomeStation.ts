import { useDispatch } from 'react-redux';

import { updatePrefs } from '../store/prefsSlice';
import { useNavigator } from './ScreenContext';

export function useChooseHomeStation(): () => void {
  const navigator = useNavigator();
  const dispatch = useDispatch();
  return () =>
    navigator.pushScreen('StationSearch', {
      title: 'Home station',
      onSelect: (station) => dispatch(updatePrefs({ homeStationId: station.id })),
    });
}
