import type { Journey } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Banner } from '../../components/base/Banner';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { useNavigator } from '../../navigation/ScreenContext';
import type { IconName } from '../../platform/IconName';
import { joinDetails } from '../../presentation/joinText';
import { formatJourneyCaveats } from '../../presentation/journeyText';
import { getJourneyStatus } from '../../presentation/StatusLabel';
import { formatOtherDay } from '../../presentation/TimeDisplay';
import type { Tone } from '../../theme/tones';
import { createReplacementQuery } from './createReplacementQuery';
import { describeArrival } from './describeArrival';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'calendar',
  accent: 'radio',
  success: 'circle-check',
  warning: 'clock',
  danger: 'circle-x',
};

export function TripStatusBanner({ journey }: { journey: Journey }): ReactNode {
  const navigator = useNavigator();
  const context = useDisplayContext();
  const { text, tone } = getJourneyStatus(journey, context.freshness);

  function openAlternatives(): void {
    navigator.pushScreen('Alternatives', { search: createReplacementQuery(journey, context) });
  }

  return (
    <Banner
      tone={tone}
      icon={TONE_ICONS[tone]}
      title={joinDetails(
        text,
        formatJourneyCaveats(journey),
        formatOtherDay(journey.departAt, context),
      )}
      message={describeArrival(journey, context)}
      actions={
        tone === 'danger' ? [{ label: 'See alternatives', onPress: openAlternatives }] : undefined
      }
    />
  );
}
