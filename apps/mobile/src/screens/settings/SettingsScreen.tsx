import { LEAD_MIN } from '@departure-tracker/domain';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { Box } from '../../components/base/Box';
import { Card } from '../../components/base/Card';
import { LinkRow } from '../../components/base/LinkRow';
import { ScrollContent } from '../../components/base/ScrollContent';
import { Section } from '../../components/base/Section';
import { SectionHeader } from '../../components/base/SectionHeader';
import { type ChoiceProps, SegmentedControl } from '../../components/base/SegmentedControl';
import { StepperRow } from '../../components/base/StepperRow';
import { SwitchRow } from '../../components/base/SwitchRow';
import { Text } from '../../components/base/Text';
import { LegalNotice } from '../../components/LegalNotice';
import { useChooseHomeStation } from '../../navigation/useChooseHomeStation';
import { useNetworkQuery } from '../../queries/useNetworkQuery';
import { updatePrefs } from '../../store/prefsSlice';
import { useAppSelector } from '../../store/useAppSelector';
import { DeleteDataRow } from './DeleteDataRow';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metric', label: '°C and km' },
  { value: 'imperial', label: '°F and miles' },
] as const;

function ChoiceRow<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Box padding="l" gap="s">
      <Text>{props.label}</Text>
      <SegmentedControl {...props} />
    </Box>
  );
}

export function SettingsScreen(): ReactNode {
  const dispatch = useDispatch();
  const chooseHomeStation = useChooseHomeStation();
  const prefs = useAppSelector((state) => state.prefs);
  const network = useNetworkQuery().data;
  const guarantee = network?.region.guarantee;

  return (
    <ScrollContent>
      <Card>
        <LinkRow
          icon="house"
          label="Home station"
          description={network?.findStation(prefs.homeStationId)?.name ?? 'Not set'}
          onPress={chooseHomeStation}
        />
      </Card>
      <Section title="Alerts">
        <SwitchRow
          label="Notifications"
          description="For all favourites and watched trips"
          value={prefs.notificationsOn}
          onChange={(notificationsOn) => dispatch(updatePrefs({ notificationsOn }))}
        />
        <StepperRow
          label="Alert lead time"
          description="How long before a trip alerts begin"
          valueMin={prefs.leadMin}
          range={LEAD_MIN}
          stepMin={15}
          onChange={(leadMin) => dispatch(updatePrefs({ leadMin }))}
        />
        {guarantee && (
          <SwitchRow
            label="Guarantee alerts"
            description={`When a trip is ${guarantee.thresholdMin} min late or cancelled, and may qualify for a claim`}
            value={prefs.guaranteeAlertsOn}
            onChange={(guaranteeAlertsOn) => dispatch(updatePrefs({ guaranteeAlertsOn }))}
          />
        )}
      </Section>
      <Section title="Display">
        <ChoiceRow
          label="Theme"
          options={THEME_OPTIONS}
          value={prefs.theme}
          onChange={(theme) => dispatch(updatePrefs({ theme }))}
        />
        <ChoiceRow
          label="Units"
          options={UNIT_OPTIONS}
          value={prefs.units}
          onChange={(units) => dispatch(updatePrefs({ units }))}
        />
      </Section>
      <Box>
        <SectionHeader title="About" />
        <LegalNotice />
      </Box>
      <Section title="Your data">
        <DeleteDataRow />
      </Section>
    </ScrollContent>
  );
}
