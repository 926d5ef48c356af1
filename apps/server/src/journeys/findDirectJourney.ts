import { memoizeByObject } from '../collections/memoizeByObject';
import type { ScheduledRun } from '../timetable/Schedule';
import { getScheduledArrivalMs, getScheduledDepartureMs } from '../timetable/scheduledCalls';
import type { StopPattern } from '../timetable/Timetable';
import type { ScheduledJourney, ScheduledLeg } from './ScheduledJourney';

/** One entry per call, which is null where riders cannot board, or cannot alight. */
const getStationIds = memoizeByObject(({ calls }: StopPattern) => ({
  boardingStationIds: calls.map((call) => (call.canBoard ? call.stationId : null)),
  alightingStationIds: calls.map((call) => (call.canAlight ? call.stationId : null)),
}));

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
 * this is its first arrival at `destId` after `originId`, from the last departure before that,
 * unless `selectedCalls` names another.
 */
export function findDirectJourney(
  run: ScheduledRun,
  originId: string,
  destId: string,
  selectedCalls?: Partial<Pick<ScheduledLeg, 'boardingIndex' | 'alightingIndex'>>,
): ScheduledJourney | undefined {
  const { boardingStationIds, alightingStationIds } = getStationIds(run.trip.pattern);
  const firstBoardingIndex = selectedCalls?.boardingIndex ?? boardingStationIds.indexOf(originId);
  const alightingIndex =
    selectedCalls?.alightingIndex ?? alightingStationIds.indexOf(destId, firstBoardingIndex + 1);
  if (firstBoardingIndex === -1 || alightingIndex <= firstBoardingIndex) {
    return undefined;
  }
  const boardingIndex =
    selectedCalls?.boardingIndex ?? boardingStationIds.lastIndexOf(originId, alightingIndex - 1);
  return createDirectJourney({ run, boardingIndex, alightingIndex });
}
