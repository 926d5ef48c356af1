import { DAY_MS } from '@departure-tracker/domain';

/** Long enough for a rider to look up any of today's runs. */
const RUN_RETENTION_MS = DAY_MS;

/** Whether the snapshot still keeps the live data of a run that has left its feed. */
export function isRunRetained(scheduledEndMs: number, nowMs: number): boolean {
  return nowMs - scheduledEndMs <= RUN_RETENTION_MS;
}
