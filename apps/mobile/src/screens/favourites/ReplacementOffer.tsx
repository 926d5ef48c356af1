import {
  createJourneyReference,
  type Favourite,
  getBoardingStop,
  type Journey,
} from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { useNavigator } from '../../navigation/ScreenContext';
import { getTimeDisplay } from '../../presentation/TimeDisplay';

interface ReplacementOfferProps {
  favourite: Favourite;
  closestJourney: Journey | null;
}

/** For a favourite that has no run in the timetable. */
export function ReplacementOffer({ favourite, closestJourney }: ReplacementOfferProps): ReactNode {
  const navigator = useNavigator();
  const context = useDisplayContext();
  const hasStations = [favourite.originId, favourite.destId].every((id) =>
    context.network.findStation(id),
  );
  return (
    <Box padding="l" paddingTop="none" gap="s">
      <Text variant="detail">
        {hasStations
          ? 'This trip doesn’t run on your days in the current timetable.'
          : 'One of this trip’s stations is no longer in the timetable.'}
      </Text>
      {closestJourney ? (
        <Button
          variant="tonal"
          label={`Switch to the ${getTimeDisplay(getBoardingStop(closestJourney), 'departure', context).scheduledTime}`}
          onPress={() =>
            navigator.pushScreen('FavouriteSetup', {
              favouriteId: favourite.id,
              journeyReference: createJourneyReference(closestJourney),
            })
          }
        />
      ) : (
        <Button
          variant="tonal"
          label="Find another trip"
          onPress={() => navigator.resetToTab('TripFinder')}
        />
      )}
    </Box>
  );
}
