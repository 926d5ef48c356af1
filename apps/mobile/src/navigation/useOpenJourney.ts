import { createJourneyReference, type Journey } from '@departure-tracker/domain';

import { useNavigator } from './ScreenContext';

export function useOpenJourney(): (journey: Journey) => void {
  const navigator = useNavigator();
  return (journey) =>
    navigator.pushScreen('TripDetail', { journeyReference: createJourneyReference(journey) });
}
