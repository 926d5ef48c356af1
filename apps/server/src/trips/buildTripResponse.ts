import {
  type JourneyReference,
  LEAD_MIN,
  MINUTE_MS,
  type TripResponse,
} from '@departure-tracker/domain';

import { listJourneyAlerts } from '../alerts/listJourneyAlerts';
import { getFavouritePreset } from '../favourites/getFavouritePreset';
import { buildJourney } from '../journeys/buildJourney';
import { getReferencedJourney } from '../journeys/getReferencedJourney';
import { type LiveJourney, resolveLiveJourney } from '../journeys/resolveLiveJourney';
import { buildTripRun } from '../runs/buildTripRun';
import type { TimeRange } from '../time/TimeRange';
import { buildLiveResponse } from '../transit/buildLiveResponse';
import type { TransitState } from '../transit/TransitState';
import { findVehiclePosition } from '../vehicles/findVehiclePosition';
import { listSectionChoices } from './listSectionChoices';

/** What remains of the widest alert window, so that a push opens on the alert that caused it. */
function getAlertRange(journey: LiveJourney, nowMs: number): TimeRange {
  const { scheduledJourney, progress, arrivalMs } = journey;
  return {
    fromMs: Math.max(scheduledJourney.departureMs - LEAD_MIN.max * MINUTE_MS, nowMs),
    // A held run can be past its arrival time.
    toMs: progress.status === 'completed' ? arrivalMs : Math.max(arrivalMs, nowMs),
  };
}

export function buildTripResponse(reference: JourneyReference, state: TransitState): TripResponse {
  const journey = getReferencedJourney(state.schedule, reference);
  const liveJourney = resolveLiveJourney(journey, state);
  const [firstLeg, onwardLeg] = journey.legs;
  const { schedDepTime, daysOfWeek } = getFavouritePreset(state.schedule, journey);
  const { originIds, destIds } = listSectionChoices(journey);
  return buildLiveResponse(state, {
    tripRun: buildTripRun(firstLeg.run, state),
    onwardTripRun: onwardLeg ? buildTripRun(onwardLeg.run, state) : null,
    journey: buildJourney(liveJourney, state),
    originIds,
    destIds,
    alerts: listJourneyAlerts(journey, state, getAlertRange(liveJourney, state.nowMs)),
    vehiclePosition: findVehiclePosition(liveJourney.currentLeg.liveRun) ?? null,
    schedDepTime,
    daysOfWeek,
  });
}
