import type { Journey } from '@departure-tracker/domain';
import { memo, type ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Card } from '../../components/base/Card';
import { Text } from '../../components/base/Text';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { RunRow } from '../../components/transit/RunRow';
import { useNowMs } from '../../hooks/useNowMs';
import { useOpenJourney } from '../../navigation/useOpenJourney';
import { formatShift, isRunningToday } from '../../presentation/getFavouriteDisplay';
import { joinDetails } from '../../presentation/joinText';
import { formatArrivalTime, formatJourneyRoute } from '../../presentation/journeyText';
import { getJourneyDisplay } from '../../presentation/RunDisplay';
import { isServiceRemoved } from '../../presentation/StatusLabel';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/sizes';
import type { MatchedRun } from './findLeadingRun';
import { getLeaveAdvice } from './getLeaveAdvice';

/** The card already names the route, so the row gives the headsign to look for on the platform. */
const BoardingRow = memo(function BoardingRow({ journey }: { journey: Journey }): ReactNode {
  const openJourney = useOpenJourney();
  const context = useDisplayContext();
  const display = getJourneyDisplay(journey, 'departure', context);
  const { headsign } = journey.legs[0];
  const arrivalTime = formatArrivalTime(journey, context.network);
  const detail = joinDetails(
    display.detail,
    !isServiceRemoved(display.status) && `Arrives ${arrivalTime}`,
  );
  return (
    <RunRow
      runDisplay={{ ...display, title: headsign, spokenTitle: `to ${headsign}`, detail }}
      onPress={() => openJourney(journey)}
    />
  );
});

export function LeaveCard({ nextRun }: { nextRun: MatchedRun }): ReactNode {
  const context = useDisplayContext();
  const advice = getLeaveAdvice(nextRun, { ...context, nowMs: useNowMs() });
  const { journey, shiftMin } = nextRun;
  return (
    <Card>
      <Box accessible padding="l" gap="xxs">
        <Text variant="detail">
          {joinDetails(
            formatJourneyRoute(journey, context.network),
            !isRunningToday(nextRun, context) && 'Not running today',
            formatShift(shiftMin),
          )}
        </Text>
        <Text
          variant="display"
          color={advice.isDisrupted ? 'danger' : 'text'}
          maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
        >
          {advice.headline}
        </Text>
        <Text variant="detail">{advice.detail}</Text>
      </Box>
      <BoardingRow journey={journey} />
      {advice.alternativeJourney && (
        <Box>
          <Text variant="badge" color="textMuted" paddingHorizontal="l" paddingTop="m">
            Next best trip
          </Text>
          <BoardingRow journey={advice.alternativeJourney} />
        </Box>
      )}
    </Card>
  );
}
