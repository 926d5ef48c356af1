import {
  formatClockTime,
  getAlightingStop,
  getBoardingStop,
  getCurrentLeg,
  getCurrentStop,
  type Journey,
} from '@departure-tracker/domain';

import type { Network } from '../network/Network';
import { joinDetails } from './joinText';

export function formatRoute(originId: string, destId: string, network: Network): string {
  return `${network.getStationShortName(originId)} to ${network.getStationShortName(destId)}`;
}

export function formatJourneyRoute(journey: Journey, network: Network): string {
  return formatRoute(
    getBoardingStop(journey).stationId,
    getAlightingStop(journey).stationId,
    network,
  );
}

/** After a missed connection, the rider arrives on the next onward run. */
export function formatArrivalTime(journey: Journey, network: Network): string {
  return formatClockTime(journey.onwardArriveAt ?? journey.arriveAt, network.region.timeZone);
}

export function isLastConnectionMissed({ connectionStatus, onwardArriveAt }: Journey): boolean {
  return connectionStatus === 'missed' && onwardArriveAt === null;
}

/** Says what makes the journey's times uncertain; empty when nothing does. */
export function formatJourneyCaveats(journey: Journey): string {
  return joinDetails(
    getCurrentStop(getCurrentLeg(journey)).isEstimate && 'Estimated',
    journey.connectionStatus === 'atRisk' && 'Connection at risk',
  );
}
