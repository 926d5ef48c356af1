import type { ReactNode } from 'react';

import { LinkRow } from '../../components/base/LinkRow';
import { Section } from '../../components/base/Section';
import { useChooseHomeStation } from '../../navigation/useChooseHomeStation';
import { useAppSelector } from '../../store/useAppSelector';

export function HomeStationPrompt(): ReactNode {
  const chooseHomeStation = useChooseHomeStation();
  const hasChosenStation = useAppSelector((state) => state.prefs.homeStationId !== null);
  const description = hasChosenStation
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
