import { type Line, MINUTE_MS } from '@departure-tracker/domain';

import { getLastCallIndex } from '../timetable/scheduledCalls';
import type { ScheduledJourney, ScheduledLeg } from './ScheduledJourney';

/** Both limits are inclusive. The minimum does not apply when the same vehicle continues. */
export const MIN_TRANSFER_MS = 5 * MINUTE_MS;
export const MAX_TRANSFER_MS = 40 * MINUTE_MS;

export function isCorridorPair(firstLine: Line, onwardLine: Line): boolean {
  return firstLine.id !== onwardLine.id && firstLine.corridor === onwardLine.corridor;
}

function isContinuation(firstLeg: ScheduledLeg, onwardLeg: ScheduledLeg): boolean {
  return (
    onwardLeg.run.previousRun?.key === firstLeg.run.key &&
    firstLeg.alightingIndex === getLastCallIndex(firstLeg.run) &&
    onwardLeg.boardingIndex === 0
  );
}

/** Joins a direct journey to the hub with one from it, if they make a through-hub journey. */
export function joinAtHub(
  inbound: ScheduledJourney,
  outbound: ScheduledJourney,
): ScheduledJourney | undefined {
  const [firstLeg] = inbound.legs;
  const [onwardLeg] = outbound.legs;
  const isSameVehicle = isContinuation(firstLeg, onwardLeg);
  const transferMs = outbound.departureMs - inbound.arrivalMs;
  const isValidTransfer =
    transferMs >= (isSameVehicle ? 0 : MIN_TRANSFER_MS) && transferMs <= MAX_TRANSFER_MS;
  if (!isValidTransfer || !isCorridorPair(firstLeg.run.trip.line, onwardLeg.run.trip.line)) {
    return undefined;
  }
  return {
    id: `${inbound.id}+${outbound.id}`,
    legs: [firstLeg, onwardLeg],
    departureMs: inbound.departureMs,
    arrivalMs: outbound.arrivalMs,
    isSameVehicle,
    connectionCount: isSameVehicle ? 0 : 1,
  };
}
