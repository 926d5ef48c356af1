import type { Journey, Leg } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import type { DisplayContext } from '../../presentation/DisplayContext';
import { joinDetails } from '../../presentation/joinText';
import { getMinutesBetween, getTimeDisplay } from '../../presentation/TimeDisplay';
import { type Tone, TONE_COLOURS } from '../../theme/tones';

interface TransferNoteProps {
  journey: Journey;
  onwardLeg: Leg;
}

function describeTransfer(
  { journey, onwardLeg }: TransferNoteProps,
  context: DisplayContext,
): { text: string; tone: Tone } {
  const [hubStop] = onwardLeg.stops;
  const hubName = context.network.getStationShortName(hubStop.stationId);
  const arrival = getTimeDisplay(journey.legs[0].stops[1], 'arrival', context);
  const departure = getTimeDisplay(hubStop, 'departure', context);
  const waitMin = getMinutesBetween(arrival.expectedAt, departure.expectedAt);
  const wait = waitMin > 0 && `${waitMin} min at ${hubName}`;
  const { mode } = context.network.getLine(onwardLeg.lineId);

  switch (journey.connectionStatus) {
    case null:
      return { text: joinDetails(`Same ${mode} continues`, wait), tone: 'neutral' };
    case 'ok':
      return { text: joinDetails(`Change ${mode}`, wait), tone: 'accent' };
    case 'atRisk':
      return { text: joinDetails('Connection at risk', wait), tone: 'warning' };
    case 'missed':
      return { text: `Connection missed at ${hubName}`, tone: 'danger' };
  }
}

export function TransferNote(props: TransferNoteProps): ReactNode {
  const { text, tone } = describeTransfer(props, useDisplayContext());
  const { foreground, background } = TONE_COLOURS[tone];
  return (
    <Row
      marginHorizontal="l"
      marginTop="xs"
      padding="m"
      gap="s"
      borderRadius="m"
      backgroundColor={background}
    >
      <Icon name="repeat" size={18} colour={foreground} />
      <Text variant="label" color={foreground} flex={1}>
        {text}
      </Text>
    </Row>
  );
}
