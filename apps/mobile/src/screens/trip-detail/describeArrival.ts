import { findSkippedStop, getAlightingStop, type Journey } from '@departure-tracker/domain';

import type { DisplayContext } from '../../presentation/DisplayContext';
import { formatArrivalTime, isLastConnectionMissed } from '../../presentation/journeyText';
import { getJourneyDisplay } from '../../presentation/RunDisplay';
import { formatOtherDay } from '../../presentation/TimeDisplay';

function selectArrivalVerb(journey: Journey): string {
  const alightingStop = getAlightingStop(journey);
  if (journey.connectionStatus === 'missed') {
    return 'The next connection arrives';
  }
  if (alightingStop.hasArrived) {
    return 'Arrived';
  }
  if (journey.status === 'completed') {
    return 'Was due';
  }
  return alightingStop.isEstimate ? 'Estimated to arrive' : 'Arrives';
}

/** Says when the journey reaches its destination, or why it will not. */
export function describeArrival(journey: Journey, { network }: DisplayContext): string {
  const skippedStop = findSkippedStop(journey);
  if (journey.status === 'cancelled') {
    return 'This trip will not run';
  }
  if (skippedStop) {
    return `This trip will not stop at ${network.getStationName(skippedStop.stationId)}`;
  }
  if (isLastConnectionMissed(journey)) {
    return 'There is no later connection';
  }
  const destination = network.getStationName(getAlightingStop(journey).stationId);
  const time = formatArrivalTime(journey, network);
  return `${selectArrivalVerb(journey)} at ${destination} at ${time}`;
}

export function formatShareText(journey: Journey, context: DisplayContext): string {
  const { scheduledTime, line, title, status } = getJourneyDisplay(journey, 'departure', context);
  const day = formatOtherDay(journey.departAt, context);
  const note = day ? `${day}, ${status.spokenText}` : status.spokenText;
  return `${scheduledTime} ${line.mode}, ${title} (${note}). ${describeArrival(journey, context)}.`;
}
