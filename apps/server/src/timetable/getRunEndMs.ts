import { SECOND_MS } from '@departure-tracker/domain';

import type { ScheduledRun } from './Schedule';

/** Returns the scheduled arrival at the last call. */
export function getRunEndMs({ startMs, trip }: ScheduledRun): number {
  return startMs + (trip.pattern.calls.at(-1)?.arrivalOffsetSeconds ?? 0) * SECOND_MS;
}
