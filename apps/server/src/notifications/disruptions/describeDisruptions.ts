import { type Alert, formatClockTime } from '@departure-tracker/domain';

import { buildJourney } from '../../journeys/buildJourney';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { TransitState } from '../../transit/TransitState';
import { formatTripName, getStationName } from '../text/journeyNames';
import type { Disruption } from './Disruption';
import { findPredictedDelayMin } from './findDelay';
import { REINSTATEMENT_KEY } from './findReinstatement';
import { listSkippedStationIds } from './listSkippedStops';

function describeTimes(journey: LiveJourney, state: TransitState): string {
  const { schedule } = state;
  const { timeZone } = schedule;
  if (journey.connectionStatus === 'missed') {
    const { onwardArriveAt } = buildJourney(journey.scheduledJourney, state);
    const hubName = getStationName(schedule.hubStationId, schedule);
    return onwardArriveAt
      ? `Connection missed at ${hubName}; the next one arrives ${formatClockTime(onwardArriveAt, timeZone)}.`
      : `Connection missed at ${hubName}.`;
  }
  const arrivalTime = formatClockTime(journey.arrivalMs, timeZone);
  return journey.legs[0].boarding.hasDeparted
    ? `Arrives ${arrivalTime}.`
    : `Leaves ${formatClockTime(journey.departureMs, timeZone)}, arrives ${arrivalTime}.`;
}

/** Describes the whole present status, because this push replaces the previous one in the tray. */
function describeStatus(journey: LiveJourney, isReinstated: boolean, state: TransitState): string {
  if (journey.progress.status === 'cancelled') {
    return 'cancelled.';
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
