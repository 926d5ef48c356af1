import type { Schedule } from '../../src/timetable/Schedule';
import type { Injections } from './Injections';
import type { SimulatedRun } from './listSimulatedRuns';

/** The input from which each simulated feed builds its entities. */
export interface Simulation {
  schedule: Schedule;
  nowMs: number;
  simulatedRuns: readonly SimulatedRun[];
  injections: Injections;
}
