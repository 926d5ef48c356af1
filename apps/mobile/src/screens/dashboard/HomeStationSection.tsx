import type { ReactNode } from 'react';

import { LinkRow } from '../../components/base/LinkRow';
import { Section } from '../../components/base/Section';
import { useNavigator } from '../../navigation/ScreenContext';
import { useChooseHomeStation } from '../../navigation/useChooseHomeStation';
import { useNetwork } from '../../network/NetworkContext';
import { useBoardQuery } from '../../queries/useBoardQuery';
import { useAppSelector } from '../../store/useAppSelector';
import { DeparturesSection } from './DeparturesSection';

const ROW_COUNT = 5;

export function HomeStationSection(): ReactNode {
  const navigator = useNavigator();
  const chooseHomeStation = useChooseHomeStation();
  const homeStationId = useAppSelector((state) => state.prefs.homeStationId);
  const home = useNetwork().findStation(homeStationId);
  const query = useBoardQuery(home?.id, 'departures', { limit: ROW_COUNT });

  if (!home) {
    const description = homeStationId
      ? 'The one you chose is no longer in the timetable.'
      : 'See its next departures here.';
    return (
      <Section title="Home station">
        <LinkRow
          icon="house"
          label="Set a home station"
          description={description}
          onPress={chooseHomeStation}
        />
      </Section>
    );
  }
  return (
    <DeparturesSection
      title={`From ${home.name}`}
      action={{
        label: 'Arrivals',
        onPress: () =>
          navigator.pushScreen('StationBoard', { stationId: home.id, initialKind: 'arrivals' }),
      }}
      query={query}
      rowCount={ROW_COUNT}
    />
  );
}
