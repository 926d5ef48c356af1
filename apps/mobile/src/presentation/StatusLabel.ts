import {
  type BoardRow,
  DELAYED_THRESHOLD_MIN,
  findSkippedStop,
  getAlightingStop,
  getCurrentLeg,
  getCurrentStop,
  type Journey,
  type StopTime,
  type TripStatus,
} from '@departure-tracker/domain';

import type { Tone } from '../theme/tones';
import type { Freshness } from './Freshness';
import type { StopEvent } from './TimeDisplay';

export interface StatusLabel {
  kind:
    | 'cancelled'
    | 'notStopping'
    | 'connectionMissed'
    | 'arrived'
    | 'delayed'
    | 'running'
    | 'onTime'
    | 'scheduled'
    | 'notRunning';
  text: string;
  /** `text` without abbreviations, for a screen reader. */
  spokenText: string;
  tone: Tone;
}

interface StatusFacts {
  status: TripStatus;
  delayMin: number;
  hasPrediction: boolean;
  isSkipped?: boolean;
  isConnectionMissed?: boolean;
  hasArrived?: boolean;
  isRunning?: boolean;
}

export function createStatusLabel(
  kind: StatusLabel['kind'],
  text: string,
  tone: Tone,
): StatusLabel {
  return { kind, text, spokenText: text.toLowerCase(), tone };
}

/** The order of the checks is the precedence of the labels. */
export function selectStatusLabel(facts: StatusFacts, freshness: Freshness): StatusLabel {
  if (facts.status === 'cancelled') {
    return createStatusLabel('cancelled', 'Cancelled', 'danger');
  }
  if (facts.isSkipped) {
    return createStatusLabel('notStopping', 'Not stopping', 'danger');
  }
  if (facts.isConnectionMissed) {
    return createStatusLabel('connectionMissed', 'Connection missed', 'danger');
  }
  if (facts.hasArrived) {
    return createStatusLabel('arrived', 'Arrived', 'accent');
  }
  if (facts.delayMin >= DELAYED_THRESHOLD_MIN) {
    const label = createStatusLabel('delayed', `Delayed +${facts.delayMin} min`, 'warning');
    return { ...label, spokenText: `delayed ${facts.delayMin} minutes` };
  }
  if (facts.isRunning && freshness !== 'cached') {
    return createStatusLabel('running', 'Running', 'accent');
  }
  // Most upcoming trips have no prediction, which does not prove that they are on time.
  return facts.hasPrediction && freshness === 'live'
    ? createStatusLabel('onTime', 'On time', 'success')
    : createStatusLabel('scheduled', 'Scheduled', 'neutral');
}

function hasFeedPrediction({ predArr, predDep, isEstimate }: StopTime): boolean {
  return (predDep ?? predArr) !== null && !isEstimate;
}

export function getBoardRowStatus(
  { status, delayMin, stopTime }: BoardRow,
  event: StopEvent,
  freshness: Freshness,
): StatusLabel {
  const facts = {
    status,
    delayMin,
    hasPrediction: hasFeedPrediction(stopTime),
    isSkipped: stopTime.skipped,
    hasArrived: event === 'arrival' && stopTime.hasArrived,
  };
  return selectStatusLabel(facts, freshness);
}

function getJourneyFacts(journey: Journey): StatusFacts {
  return {
    status: journey.status,
    delayMin: journey.delayMin,
    hasPrediction: hasFeedPrediction(getCurrentStop(getCurrentLeg(journey))),
    isSkipped: findSkippedStop(journey) !== undefined,
    isConnectionMissed: journey.connectionStatus === 'missed',
    hasArrived: getAlightingStop(journey).hasArrived,
  };
}

export function getSearchResultStatus(journey: Journey, freshness: Freshness): StatusLabel {
  return selectStatusLabel(getJourneyFacts(journey), freshness);
}

/** For a journey that the rider follows, which unlike a search result can read "Running". */
export function getJourneyStatus(journey: Journey, freshness: Freshness): StatusLabel {
  return selectStatusLabel(
    { ...getJourneyFacts(journey), isRunning: journey.status === 'running' },
    freshness,
  );
}

/** Whether the vehicle will not serve the rider's stop, so that its time is struck through. */
export function isServiceRemoved(status: StatusLabel): boolean {
  return status.kind === 'cancelled' || status.kind === 'notStopping';
}
