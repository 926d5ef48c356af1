import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { LIST_ROW_LAYOUT } from '../../components/base/ListRow';
import { RowLabel } from '../../components/base/RowLabel';
import { ScreenFooter } from '../../components/base/ScreenFooter';
import { ScrollContent } from '../../components/base/ScrollContent';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionName } from '../../platform/Device';
import type { IconName } from '../../platform/IconName';
import { OnboardingHeader, type OnboardingHeaderProps } from './OnboardingHeader';

interface StepContent {
  header: OnboardingHeaderProps;
  benefits: { icon: IconName; text: string }[];
}

const STEP_CONTENTS: Record<PermissionName, StepContent> = {
  location: {
    header: {
      icon: 'map-pin',
      title: 'See what’s near you',
      message: 'Your exact location never leaves your phone.',
    },
    benefits: [
      { icon: 'map-pin', text: 'Your nearest stations and stops' },
      { icon: 'map', text: 'Trains and buses around you, live' },
      { icon: 'cloud-sun', text: 'The weather where you are' },
    ],
  },
  notifications: {
    header: {
      icon: 'bell',
      title: 'Hear only about your trips',
      message: 'Alerts come around the time a favourite runs, on the days you ride.',
    },
    benefits: [
      {
        icon: 'triangle-alert',
        text: 'Delays and cancellations, with the next trip you can catch',
      },
      { icon: 'clock', text: 'A reminder to leave, if you want one' },
      { icon: 'receipt', text: 'When a late trip may qualify for the service guarantee' },
    ],
  },
};

export function PermissionStep({
  name,
  onDone,
}: {
  name: PermissionName;
  onDone: () => void;
}): ReactNode {
  const { requestPermission } = usePermission(name);
  const { header, benefits } = STEP_CONTENTS[name];
  return (
    <>
      <ScrollContent>
        <OnboardingHeader {...header} />
        <Card>
          {benefits.map(({ icon, text }) => (
            <Box key={text} {...LIST_ROW_LAYOUT}>
              <Icon name={icon} size={22} colour="accent" />
              <RowLabel label={text} />
            </Box>
          ))}
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <Button
          variant="primary"
          label={`Allow ${name}`}
          onPress={() => void requestPermission().then(onDone)}
        />
        <Button label="Skip" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
