import { getBoardingStop, type Journey, type Mode } from '@departure-tracker/domain';

import type { DisplayContext } from './DisplayContext';
import { joinDetails, joinSpokenText } from './joinText';
import { formatArrivalTime, formatJourneyCaveats, isLastConnectionMissed } from './journeyText';
import { getSearchResultStatus, isServiceRemoved, type StatusLabel } from './StatusLabel';
import { formatOtherDay, getMinutesBetween, getTimeDisplay } from './TimeDisplay';

interface SearchResultDisplay {
  departureTime: string;
  arrivalTime: string;
  durationMin: number;
  mode: Mode;
  connection: string;
  /** Undefined for a future date, which has the schedule only. */
  status: StatusLabel | undefined;
  isRemoved: boolean;
  hasDeparted: boolean;
  detail: string;
  spokenText: string;
}

function formatConnection(journey: Journey, mode: Mode): string {
  if (journey.legs.length === 1) {
    return 'Direct';
  }
  return journey.isSameVehicle ? `Same ${mode}` : '1 change';
}

export function getSearchResultDisplay(
  journey: Journey,
  context: DisplayContext,
): SearchResultDisplay {
  const { network, today, freshness } = context;
  const [firstLeg] = journey.legs;
  const { mode } = network.getLine(firstLeg.lineId);
  const departure = getTimeDisplay(getBoardingStop(journey), 'departure', context);
  const arrivalTime = formatArrivalTime(journey, network);
  const durationMin = getMinutesBetween(
    departure.expectedAt,
    journey.onwardArriveAt ?? journey.arriveAt,
  );
  const connection = formatConnection(journey, mode);
  const status =
    firstLeg.serviceDate > today ? undefined : getSearchResultStatus(journey, freshness);
  const isRemoved = status !== undefined && isServiceRemoved(status);
  const hasDeparted = getBoardingStop(journey).hasDeparted && !isRemoved;
  const details = [
    formatOtherDay(journey.departAt, context),
    hasDeparted && 'Departed',
    departure.time !== departure.scheduledTime && `Scheduled for ${departure.scheduledTime}`,
    formatJourneyCaveats(journey),
    journey.onwardArriveAt && `Arrives on the next ${mode}`,
    isLastConnectionMissed(journey) && `No later ${mode}`,
    getBoardingStop(journey).stopName,
  ];
  return {
    departureTime: departure.time,
    arrivalTime,
    durationMin,
    mode,
    connection,
    status,
    isRemoved,
    hasDeparted,
    detail: joinDetails(...details),
    spokenText: joinSpokenText(
      `${departure.time} ${mode}`,
      `arrives ${arrivalTime}`,
      `${durationMin} minutes`,
      connection.toLowerCase(),
      status?.spokenText,
      ...details,
    ),
  };
}
