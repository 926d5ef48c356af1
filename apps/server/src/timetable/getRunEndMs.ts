import type { ScheduledRun } from './Schedule';
import { getLastCallIndex, getScheduledArrivalMs } from './scheduledCalls';

/** Returns the scheduled arrival at the last call. */
export function getRunEndMs(run: ScheduledRun): number {
  return getScheduledArrivalMs(run, getLastCallIndex(run));
}
