import type { ScheduledRun } from '../timetable/Schedule';

export interface StationPair {
  originId: string;
  destId: string;
}

/** The section of a run that a rider travels. Both indexes refer to `run.trip.pattern.calls`. */
export interface ScheduledLeg {
  run: ScheduledRun;
  boardingIndex: number;
  alightingIndex: number;
}

/** A direct journey, or two legs joined at the hub, as the timetable has it. */
export interface ScheduledJourney {
  id: string;
  legs: [ScheduledLeg] | [ScheduledLeg, ScheduledLeg];
  departureMs: number;
  arrivalMs: number;
  /** True when there are two legs and the rider stays on board. */
  isSameVehicle: boolean;
  /** Changes of vehicle: 0 or 1. */
  connectionCount: number;
}
