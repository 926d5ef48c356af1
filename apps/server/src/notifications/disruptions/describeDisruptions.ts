import { type Alert, formatClockTime } from '@departure-tracker/domain';

import { findOnwardJourney } from '../../journeys/findOnwardJourney';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { TransitState } from '../../transit/TransitState';
import { formatTripName, getStationName } from '../text/journeyNames';
import type { Disruption } from './Disruption';
import { findPredictedDelayMin } from './findDelay';
import { REINSTATEMENT_KEY } from './findReinstatement';
import { listSkippedStationIds } from './listSkippedStops';

function describeMissedConnection(journey: LiveJourney, state: TransitState): string {
  const { schedule } = state;
  const onwardJourney = findOnwardJourney(journey, state);
  const onwardNote = onwardJourney
    ? `; the next one arrives ${formatClockTime(onwardJourney.arrivalMs, schedule.timeZone)}`
    : '';
  return `Connection missed at ${getStationName(schedule.hubStationId, schedule)}${onwardNote}.`;
}

function describeTimes(journey: LiveJourney, state: TransitState): string {
  if (journey.connectionStatus === 'missed') {
    return describeMissedConnection(journey, state);
  }
  const { timeZone } = state.schedule;
  const arrivalTime = formatClockTime(journey.arrivalMs, timeZone);
  return journey.legs[0].boarding.hasDeparted
    ? `Arrives ${arrivalTime}.`
    : `Leaves ${formatClockTime(journey.departureMs, timeZone)}, arrives ${arrivalTime}.`;
}

/** Describes the whole present status, because this push replaces the previous one in the tray. */
function describeStatus(journey: LiveJourney, isReinstated: boolean, state: TransitState): string {
  if (journey.progress.status === 'cancelled') {
    const hubName = getStationName(state.schedule.hubStationId, state.schedule);
    return journey.legs[0].liveRun.isCancelled ? 'cancelled.' : `cancelled after ${hubName}.`;
  }
  const skippedStationIds = listSkippedStationIds(journey);
  if (skippedStationIds.length > 0) {
    const stationNames = skippedStationIds.map((id) => getStationName(id, state.schedule));
    return `not stopping at ${stationNames.join(' or ')}.`;
  }

  const times = describeTimes(journey, state);
  const delayMin = findPredictedDelayMin(journey);
  if (delayMin === undefined) {
    // A connection can be missed through a delay that starts after the boarding stop.
    return `${isReinstated ? 'running again' : 'running late'}. ${times}`;
  }
  const reinstatementNote = isReinstated ? 'running again, ' : '';
  const recoveryNote = journey.legs[0].boarding.hasDeparted ? '' : ' It may make up time.';
  return `${reinstatementNote}delayed ${delayMin} min. ${times}${recoveryNote}`;
}

function describeAlert({ header, body }: Alert): string {
  const text = header.trim() || body.trim();
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

/** Says which trip is disrupted, what changed and the new times, most important first. */
export function describeDisruptions(
  journey: LiveJourney,
  disruptions: readonly Disruption[],
  state: TransitState,
): string {
  const alerts = disruptions.flatMap((disruption) => disruption.alert ?? []);
  const isReinstated = disruptions.some(
    (disruption) => disruption.deduplicationKey === REINSTATEMENT_KEY,
  );
  const hasStatusChanged = alerts.length < disruptions.length;
  return [
    formatTripName(journey, state.schedule),
    hasStatusChanged ? describeStatus(journey, isReinstated, state) : 'may be affected:',
    ...alerts.map(describeAlert),
  ].join(' ');
}
