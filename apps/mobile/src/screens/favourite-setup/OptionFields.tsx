import { ACCESS_TIME_MIN } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Section } from '../../components/base/Section';
import { StepperRow } from '../../components/base/StepperRow';
import { SwitchRow } from '../../components/base/SwitchRow';
import { DayPicker } from './DayPicker';
import type { FavouriteOptions } from './useFavouriteForm';

interface OptionFieldsProps {
  options: FavouriteOptions;
  isAfterMidnight: boolean;
  onChange: (changes: Partial<FavouriteOptions>) => void;
}

export function OptionFields({ options, isAfterMidnight, onChange }: OptionFieldsProps): ReactNode {
  return (
    <>
      <Section title="Your routine">
        <DayPicker
          daysOfWeek={options.daysOfWeek}
          isAfterMidnight={isAfterMidnight}
          onChange={(daysOfWeek) => onChange({ daysOfWeek })}
        />
        <StepperRow
          label="Door to platform"
          description="Sets when to leave"
          valueMin={options.accessTimeMin}
          range={ACCESS_TIME_MIN}
          stepMin={1}
          onChange={(accessTimeMin) => onChange({ accessTimeMin })}
        />
      </Section>
      <Section title="Notify me">
        <SwitchRow
          label="Disruption alerts"
          description="Delays, cancellations and service alerts"
          value={options.alertsOn}
          onChange={(alertsOn) => onChange({ alertsOn })}
        />
        <SwitchRow
          label="Time to leave"
          value={options.departureReminderOn}
          onChange={(departureReminderOn) => onChange({ departureReminderOn })}
        />
        <SwitchRow
          label="Platform updates"
          description="When it’s announced or changes"
          value={options.platformChangeOn}
          onChange={(platformChangeOn) => onChange({ platformChangeOn })}
        />
      </Section>
    </>
  );
}
