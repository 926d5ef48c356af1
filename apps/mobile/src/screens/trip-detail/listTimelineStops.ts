import {
  DELAYED_THRESHOLD_MIN,
  type Leg,
  MINUTE_MS,
  type TripRun,
} from '@departure-tracker/domain';

import type { DisplayContext } from '../../presentation/DisplayContext';
import { getSectionIndexes } from '../../presentation/getSectionIndexes';
import { joinDetails } from '../../presentation/joinText';
import { getPlatformDisplay, type PlatformDisplay } from '../../presentation/RunDisplay';
import { getTimeDisplay } from '../../presentation/TimeDisplay';

type StopRole = 'boarding' | 'intermediate' | 'alighting' | 'outside';

export interface TimelineStop {
  stopIndex: number;
  stationId: string;
  name: string;
  detail: string;
  role: StopRole;
  time: string;
  scheduledTime: string;
  isDelayed: boolean;
  isRemoved: boolean;
  hasDeparted: boolean;
  /** The vehicle is between the previous stop and this one. */
  isNextStop: boolean;
  /** Outside the rider's section, or passed before the vehicle's last stop. */
  isCollapsible: boolean;
  canBeDestination: boolean;
  platform: PlatformDisplay | undefined;
}

function getStopRole(stopIndex: number, boardingIndex: number, alightingIndex: number): StopRole {
  if (stopIndex === boardingIndex) {
    return 'boarding';
  }
  if (stopIndex === alightingIndex) {
    return 'alighting';
  }
  return stopIndex > boardingIndex && stopIndex < alightingIndex ? 'intermediate' : 'outside';
}

export function listTimelineStops(
  tripRun: TripRun,
  leg: Leg,
  context: DisplayContext,
): TimelineStop[] {
  const { network, freshness } = context;
  const { boardingIndex, alightingIndex } = getSectionIndexes(tripRun, leg);
  const isCancelled = tripRun.status === 'cancelled';
  const isTracked = freshness === 'live' && !isCancelled && tripRun.status !== 'completed';
  const nextStopIndex = isTracked ? tripRun.stops.findIndex((stop) => !stop.hasDeparted) : -1;

  return tripRun.stops.map((stop, stopIndex) => {
    const role = getStopRole(stopIndex, boardingIndex, alightingIndex);
    // Up to the boarding stop a rider needs departures, and after it arrivals.
    const { time, scheduledTime, expectedAt, scheduledAt } = getTimeDisplay(
      stop,
      stopIndex <= boardingIndex ? 'departure' : 'arrival',
      context,
    );
    const showsPlatform =
      (role === 'boarding' && !stop.hasDeparted) ||
      (role === 'alighting' && stop.platform !== null);
    return {
      stopIndex,
      stationId: stop.stationId,
      name: network.getStationName(stop.stationId),
      detail: joinDetails(stop.skipped && !isCancelled && 'Not stopping', stop.stopName),
      role,
      time,
      scheduledTime,
      isDelayed:
        Date.parse(expectedAt) - Date.parse(scheduledAt) >= DELAYED_THRESHOLD_MIN * MINUTE_MS,
      isRemoved: isCancelled || stop.skipped,
      hasDeparted: stop.hasDeparted,
      isNextStop: stopIndex === nextStopIndex && stopIndex > 0,
      isCollapsible:
        role === 'outside' || (role === 'intermediate' && stopIndex < nextStopIndex - 1),
      canBeDestination: stopIndex > boardingIndex && role !== 'alighting' && freshness !== 'cached',
      platform: showsPlatform
        ? getPlatformDisplay(stop, network.getLine(tripRun.lineId), network)
        : undefined,
    };
  });
}
