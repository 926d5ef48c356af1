import type { Journey, Leg } from '@departure-tracker/domain';

import { buildRunSummary } from '../runs/buildRunSummary';
import { buildStopTime } from '../runs/buildStopTime';
import { getVehicleId } from '../runs/getVehicleId';
import { formatInstant } from '../time/formatInstant';
import type { TransitState } from '../transit/TransitState';
import { findOnwardJourney } from './findOnwardJourney';
import type { LiveJourney, LiveLeg } from './resolveLiveJourney';

function buildLeg({ liveRun, boarding, alighting, progress }: LiveLeg): Leg {
  const stops: Leg['stops'] = [buildStopTime(boarding), buildStopTime(alighting)];
  return Object.assign(buildRunSummary(liveRun.run, progress), {
    stops,
    vehicleId: getVehicleId(liveRun),
  });
}

export function buildJourney(journey: LiveJourney, state: TransitState): Journey {
  const [firstLeg, onwardLeg] = journey.legs;
  const onwardJourney = findOnwardJourney(journey, state);
  return {
    id: journey.id,
    legs: onwardLeg ? [buildLeg(firstLeg), buildLeg(onwardLeg)] : [buildLeg(firstLeg)],
    departAt: formatInstant(journey.departureMs),
    arriveAt: formatInstant(journey.arrivalMs),
    status: journey.progress.status,
    delayMin: journey.progress.delayMin,
    transferStationId: onwardLeg?.boarding.call.stationId ?? null,
    isSameVehicle: journey.scheduledJourney.isSameVehicle,
    connectionStatus: journey.connectionStatus,
    onwardArriveAt: onwardJourney ? formatInstant(onwardJourney.arrivalMs) : null,
  };
}
