import {
  DELAYED_THRESHOLD_MIN,
  type Leg,
  MINUTE_MS,
  type StopTime,
  type TripRun,
} from '@departure-tracker/domain';

import type { DisplayContext } from '../../presentation/DisplayContext';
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

/** A looping trip calls at a station twice, so the scheduled time is compared too. */
function findStopIndex({ stops }: TripRun, { stationId, schedDep }: StopTime): number {
  return stops.findIndex((stop) => stop.stationId === stationId && stop.schedDep === schedDep);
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

/** `destIds` are the stations of `tripRun` that the rider can make the destination. */
export function listTimelineStops(
  tripRun: TripRun,
  leg: Leg,
  destIds: string[],
  context: DisplayContext,
): TimelineStop[] {
  const { network, freshness } = context;
  const boardingIndex = findStopIndex(tripRun, leg.stops[0]);
  const alightingIndex = findStopIndex(tripRun, leg.stops[1]);
  // Of two calls at a station, a rider alights at the first.
  const stationIds = tripRun.stops.map((stop) => stop.stationId);
  const destinationIndexes = new Set(
    destIds.map((id) => stationIds.indexOf(id, boardingIndex + 1)),
  );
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
      canBeDestination:
        destinationIndexes.has(stopIndex) && role !== 'alighting' && freshness !== 'cached',
      platform: showsPlatform
        ? getPlatformDisplay(stop, network.getLine(tripRun.lineId), network)
        : undefined,
    };
  });
}
