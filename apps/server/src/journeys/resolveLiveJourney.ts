import type { Journey } from '@departure-tracker/domain';

import { getProgress, type Progress } from '../runs/getProgress';
import { getEarliestDepartureMs, type LiveCall, resolveLiveCall } from '../runs/resolveLiveCall';
import { type LiveRun, resolveLiveRun } from '../runs/resolveLiveRun';
import type { TransitState } from '../transit/TransitState';
import { MIN_TRANSFER_MS } from './joinAtHub';
import type { ScheduledJourney, ScheduledLeg } from './ScheduledJourney';

export interface LiveLeg {
  liveRun: LiveRun;
  boarding: LiveCall;
  alighting: LiveCall;
  progress: Progress;
}

/** A journey with its live data, in numbers. */
export interface LiveJourney {
  scheduledJourney: ScheduledJourney;
  id: string;
  legs: [LiveLeg] | [LiveLeg, LiveLeg];
  /** Both times are predicted where there is a prediction, else scheduled. */
  departureMs: number;
  arrivalMs: number;
  connectionCount: number;
  connectionStatus: Journey['connectionStatus'];
  /** The first leg until it reaches its alighting stop, then the second. */
  currentLeg: LiveLeg;
  /** That of the current leg, but cancelled when either leg is. */
  progress: Progress;
  /** False when a leg is cancelled, or skips a stop where the rider boards or alights. */
  isServed: boolean;
}

const CANCELLED_PROGRESS: Progress = { status: 'cancelled', delayMin: 0 };

function resolveLiveLeg(leg: ScheduledLeg, state: TransitState): LiveLeg {
  const liveRun = resolveLiveRun(leg.run, state);
  const boarding = resolveLiveCall(liveRun, leg.boardingIndex);
  const alighting = resolveLiveCall(liveRun, leg.alightingIndex);
  const hasStarted = boarding.hasDeparted || alighting.isArrivalObserved;
  const progress = getProgress({
    isCancelled: liveRun.isCancelled,
    hasStarted,
    isCompleted: hasStarted && alighting.isReached,
    delaySeconds: hasStarted ? alighting.arrivalDelaySeconds : boarding.departureDelaySeconds,
  });
  return { liveRun, boarding, alighting, progress };
}

function isLegServed({ liveRun, boarding, alighting }: LiveLeg): boolean {
  return !liveRun.isCancelled && !boarding.isSkipped && !alighting.isSkipped;
}

function getConnectionStatus(firstLeg: LiveLeg, onwardLeg: LiveLeg): Journey['connectionStatus'] {
  const transferMs = getEarliestDepartureMs(onwardLeg.boarding) - firstLeg.alighting.arrivalMs;
  // A run that does not call cannot be missed: its cancellation or skipped stop is the disruption.
  if (transferMs >= MIN_TRANSFER_MS || !isLegServed(firstLeg) || !isLegServed(onwardLeg)) {
    return 'ok';
  }
  return transferMs > 0 ? 'atRisk' : 'missed';
}

export function resolveLiveJourney(
  scheduledJourney: ScheduledJourney,
  state: TransitState,
): LiveJourney {
  const { id, legs, connectionCount } = scheduledJourney;
  const firstLeg = resolveLiveLeg(legs[0], state);
  const lastLeg = legs[1] ? resolveLiveLeg(legs[1], state) : firstLeg;
  const currentLeg = firstLeg.progress.status === 'completed' ? lastLeg : firstLeg;
  const isCancelled = firstLeg.liveRun.isCancelled || lastLeg.liveRun.isCancelled;
  return {
    scheduledJourney,
    id,
    legs: legs[1] ? [firstLeg, lastLeg] : [firstLeg],
    departureMs: firstLeg.boarding.departureMs,
    arrivalMs: lastLeg.alighting.arrivalMs,
    connectionCount,
    connectionStatus: connectionCount > 0 ? getConnectionStatus(firstLeg, lastLeg) : null,
    currentLeg,
    progress: isCancelled ? CANCELLED_PROGRESS : currentLeg.progress,
    isServed: isLegServed(firstLeg) && isLegServed(lastLeg),
  };
}

/** Whether the journey takes a rider from its origin to its destination, however late. */
export function isUsable({ isServed, connectionStatus }: LiveJourney): boolean {
  return isServed && connectionStatus !== 'missed';
}
