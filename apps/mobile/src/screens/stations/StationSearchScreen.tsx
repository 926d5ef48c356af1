import type { Station } from '@departure-tracker/domain';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { ScrollContent } from '../../components/base/ScrollContent';
import { Section } from '../../components/base/Section';
import { useNavigator } from '../../navigation/ScreenContext';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { useNetwork } from '../../network/NetworkContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { addRecentStation } from '../../store/recentsSlice';
import { useAppSelector } from '../../store/useAppSelector';
import { StationRow } from './StationRow';
import { StationSearch } from './StationSearch';

interface StationSectionProps {
  title: string;
  stationIds: string[];
  onSelect: (station: Station) => void;
}

function StationSection({ title, stationIds, onSelect }: StationSectionProps): ReactNode {
  const network = useNetwork();
  const stations = stationIds.flatMap((stationId) => network.findStation(stationId) ?? []);
  return (
    stations.length > 0 && (
      <Section title={title}>
        {stations.map((station) => (
          <StationRow key={station.id} station={station} onSelect={onSelect} />
        ))}
      </Section>
    )
  );
}

export function StationSearchScreen({
  title,
  onSelect,
}: ScreenPropsByName['StationSearch']): ReactNode {
  const navigator = useNavigator();
  const dispatch = useDispatch();
  const { hub } = useNetwork();
  const recentIds = useAppSelector((state) => state.recents.stationIds);
  const homeStationId = useAppSelector((state) => state.prefs.homeStationId);
  const suggestedIds = [...new Set([homeStationId ?? hub.id, hub.id])].filter(
    (id) => !recentIds.includes(id),
  );
  useScreenTitle(title);

  function selectStation(station: Station): void {
    dispatch(addRecentStation(station.id));
    onSelect(station);
    navigator.popScreen();
  }

  return (
    <StationSearch autoFocus onSelect={selectStation}>
      <ScrollContent>
        <StationSection title="Recent" stationIds={recentIds} onSelect={selectStation} />
        <StationSection title="Suggested" stationIds={suggestedIds} onSelect={selectStation} />
      </ScrollContent>
    </StationSearch>
  );
}
