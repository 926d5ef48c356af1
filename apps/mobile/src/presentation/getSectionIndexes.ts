import type { Leg, StopTime, TripRun } from '@departure-tracker/domain';

/** A looping trip calls at a station twice, so the scheduled time is compared too. */
function findStopIndex({ stops }: TripRun, { stationId, schedDep }: StopTime): number {
  return stops.findIndex((stop) => stop.stationId === stationId && stop.schedDep === schedDep);
}

/** Locates the ends of `leg` among all the stops of its run. */
export function getSectionIndexes(
  tripRun: TripRun,
  leg: Leg,
): { boardingIndex: number; alightingIndex: number } {
  return {
    boardingIndex: findStopIndex(tripRun, leg.stops[0]),
    alightingIndex: findStopIndex(tripRun, leg.stops[1]),
  };
}
