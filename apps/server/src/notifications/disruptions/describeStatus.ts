import { formatClockTime } from '@departure-tracker/domain';

import { findOnwardJourney } from '../../journeys/findOnwardJourney';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { TransitState } from '../../transit/TransitState';
import type { LogEntry } from '../deduplication';
import { getStationName } from '../text/journeyNames';
import { REINSTATEMENT_KEY } from './disruptionKeys';
import { findPredictedDelayMin } from './findDelay';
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
export function describeStatus(
  journey: LiveJourney,
  statusChanges: readonly LogEntry[],
  state: TransitState,
): string {
  if (journey.progress.status === 'cancelled') {
    const hubName = getStationName(state.schedule.hubStationId, state.schedule);
    return journey.legs[0].liveRun.isCancelled ? 'cancelled.' : `cancelled after ${hubName}.`;
  }
  const skippedStationIds = listSkippedStationIds(journey);
  if (skippedStationIds.length > 0) {
    const stationNames = skippedStationIds.map((id) => getStationName(id, state.schedule));
    return `not stopping at ${stationNames.join(' or ')}.`;
  }

  const isReinstated = statusChanges.some((entry) => entry.deduplicationKey === REINSTATEMENT_KEY);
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
