import type { Instant, Journey, Leg } from '@departure-tracker/domain';

import { buildRunSummary } from '../runs/buildRunSummary';
import { buildStopTime } from '../runs/buildStopTime';
import { getVehicleId } from '../runs/getVehicleId';
import { formatInstant } from '../time/formatInstant';
import type { TransitState } from '../transit/TransitState';
import { MIN_TRANSFER_MS } from './joinAtHub';
import { listUsableJourneys } from './listUsableJourneys';
import { type LiveJourney, type LiveLeg, resolveLiveJourney } from './resolveLiveJourney';
import type { ScheduledJourney } from './ScheduledJourney';

function buildLeg({ liveRun, boarding, alighting, progress }: LiveLeg): Leg {
  const stops: Leg['stops'] = [buildStopTime(boarding), buildStopTime(alighting)];
  return Object.assign(buildRunSummary(liveRun.run, progress), {
    stops,
    vehicleId: getVehicleId(liveRun),
  });
}

function getOnwardArriveAt(liveJourney: LiveJourney, state: TransitState): Instant | null {
  const [firstLeg, missedLeg] = liveJourney.legs;
  if (!missedLeg || liveJourney.connectionStatus !== 'missed') {
    return null;
  }
  const [onwardJourney] = listUsableJourneys(
    { originId: missedLeg.boarding.call.stationId, destId: missedLeg.alighting.call.stationId },
    firstLeg.alighting.arrivalMs + MIN_TRANSFER_MS,
    state,
  );
  return onwardJourney ? formatInstant(onwardJourney.arrivalMs) : null;
}

export function buildJourney(scheduledJourney: ScheduledJourney, state: TransitState): Journey {
  const liveJourney = resolveLiveJourney(scheduledJourney, state);
  const [firstLeg, onwardLeg] = liveJourney.legs;
  return {
    id: liveJourney.id,
    legs: onwardLeg ? [buildLeg(firstLeg), buildLeg(onwardLeg)] : [buildLeg(firstLeg)],
    departAt: formatInstant(liveJourney.departureMs),
    arriveAt: formatInstant(liveJourney.arrivalMs),
    status: liveJourney.progress.status,
    delayMin: liveJourney.progress.delayMin,
    transferStationId: onwardLeg?.boarding.call.stationId ?? null,
    isSameVehicle: scheduledJourney.isSameVehicle,
    connectionStatus: liveJourney.connectionStatus,
    onwardArriveAt: getOnwardArriveAt(liveJourney, state),
  };
}
