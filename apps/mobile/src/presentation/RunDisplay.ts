import {
  type BoardRow,
  getAlightingStop,
  getBoardingStop,
  getLastLeg,
  type Journey,
  type Line,
  type RunSummary,
  type StopTime,
} from '@departure-tracker/domain';

import type { Network } from '../network/Network';
import type { DisplayContext } from './DisplayContext';
import { joinDetails, joinSpokenText } from './joinText';
import { formatArrivalTime, formatJourneyCaveats, formatJourneyRoute } from './journeyText';
import {
  getBoardRowStatus,
  getJourneyStatus,
  isServiceRemoved,
  type StatusLabel,
} from './StatusLabel';
import { formatOtherDay, getTimeDisplay, type StopEvent } from './TimeDisplay';

export type PlatformDisplay = Pick<StopTime, 'platform' | 'previousPlatform' | 'platformChangedAt'>;

/** Everything that a row says about a run. Its visible and spoken text both derive from this. */
export interface RunDisplay {
  event: StopEvent;
  time: string;
  scheduledTime: string;
  line: Line;
  branch: string | null;
  title: string;
  /** Follows the mode in the spoken sentence, as in "train to Oakville". */
  spokenTitle: string;
  status: StatusLabel;
  detail: string;
  /** Undefined where the row shows no platform, not even "TBA". */
  platform: PlatformDisplay | undefined;
}

/** Trains and everything at the hub show a platform or "TBA"; other buses only an assigned one. */
export function getPlatformDisplay(
  stopTime: StopTime,
  line: Line,
  network: Network,
): PlatformDisplay | undefined {
  const isExpected = line.mode === 'train' || stopTime.stationId === network.hub.id;
  return isExpected || stopTime.platform !== null ? stopTime : undefined;
}

export function describePlatform({ platform, previousPlatform }: PlatformDisplay): string {
  if (platform === null) {
    return 'platform to be announced';
  }
  const text = previousPlatform
    ? `new platform ${platform}, was ${previousPlatform}`
    : `platform ${platform}`;
  return text.replaceAll('&', 'and');
}

export function describeRun(display: RunDisplay): string {
  const { event, time, scheduledTime, line, branch, status, detail, platform } = display;
  const vehicle = line.mode === 'bus' ? `bus ${branch ?? line.id}` : 'train';
  return joinSpokenText(
    `${scheduledTime} ${vehicle} ${display.spokenTitle}`,
    status.spokenText,
    time !== scheduledTime && `${event === 'arrival' ? 'arrives' : 'leaves'} at ${time}`,
    detail.replaceAll(' ·', ',').replace(/ min\b/g, ' minutes'),
    platform && !isServiceRemoved(status) && describePlatform(platform),
  );
}

function getStopDisplay(
  run: RunSummary,
  stopTime: StopTime,
  event: StopEvent,
  context: DisplayContext,
): Omit<RunDisplay, 'title' | 'spokenTitle' | 'status' | 'detail'> {
  const { time, scheduledTime } = getTimeDisplay(stopTime, event, context);
  const line = context.network.getLine(run.lineId);
  const platform = getPlatformDisplay(stopTime, line, context.network);
  return { event, time, scheduledTime, line, branch: run.branch, platform };
}

export function getBoardRowDisplay(
  boardRow: BoardRow,
  event: StopEvent,
  context: DisplayContext,
): RunDisplay {
  const { stopTime, originId, headsign } = boardRow;
  const origin = originId && context.network.getStationShortName(originId);
  const { expectedAt } = getTimeDisplay(stopTime, event, context);
  return {
    ...getStopDisplay(boardRow, stopTime, event, context),
    title: origin ? `From ${origin}` : headsign,
    spokenTitle: origin ? `from ${origin}` : `to ${headsign}`,
    status: getBoardRowStatus(boardRow, event, context.freshness),
    detail: joinDetails(
      stopTime.isEstimate && 'Estimated',
      formatOtherDay(expectedAt, context),
      stopTime.stopName,
    ),
  };
}

/** Describes a journey by its departure from the origin, or by its arrival at the destination. */
export function getJourneyDisplay(
  journey: Journey,
  event: StopEvent,
  context: DisplayContext,
): RunDisplay {
  const stopTime = event === 'arrival' ? getAlightingStop(journey) : getBoardingStop(journey);
  const leg = event === 'arrival' ? getLastLeg(journey) : journey.legs[0];
  const route = formatJourneyRoute(journey, context.network);
  const stopDisplay = getStopDisplay(leg, stopTime, event, context);
  return {
    ...stopDisplay,
    time: event === 'arrival' ? formatArrivalTime(journey, context.network) : stopDisplay.time,
    title: route,
    spokenTitle: `from ${route}`,
    status: getJourneyStatus(journey, context.freshness),
    detail: joinDetails(formatJourneyCaveats(journey), stopTime.stopName),
  };
}

export function appendDetail(display: RunDisplay, detail: string | false | undefined): RunDisplay {
  return { ...display, detail: joinDetails(display.detail, detail) };
}
