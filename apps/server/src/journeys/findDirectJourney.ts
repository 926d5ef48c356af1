import { getScheduledArrivalMs, getScheduledDepartureMs } from '../runs/scheduledCalls';
import type { ScheduledRun } from '../timetable/Schedule';
import type { ScheduledJourney, ScheduledLeg } from './ScheduledJourney';

function createDirectJourney(leg: ScheduledLeg): ScheduledJourney {
  const { run, boardingIndex, alightingIndex } = leg;
  return {
    id: `${run.key}/${boardingIndex}-${alightingIndex}`,
    legs: [leg],
    departureMs: getScheduledDepartureMs(run, boardingIndex),
    arrivalMs: getScheduledArrivalMs(run, alightingIndex),
    isSameVehicle: false,
    connectionCount: 0,
  };
}

/**
 * Finds the section of a run from one station to another. Where a run calls at a station twice,
 * this is its first arrival at `destId` after `originId`, from the last departure before that.
 */
export function findDirectJourney(
  run: ScheduledRun,
  originId: string,
  destId: string,
): ScheduledJourney | undefined {
  const { calls } = run.trip.pattern;
  let boardingIndex: number | undefined;
  for (let callIndex = 0; callIndex < calls.length; callIndex += 1) {
    const call = calls[callIndex];
    if (call?.stationId === destId && call.canAlight && boardingIndex !== undefined) {
      return createDirectJourney({ run, boardingIndex, alightingIndex: callIndex });
    }
    if (call?.stationId === originId && call.canBoard) {
      boardingIndex = callIndex;
    }
  }
  return undefined;
}
