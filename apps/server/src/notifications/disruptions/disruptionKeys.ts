import type { Alert } from '@departure-tracker/domain';

import type { ScheduledRun } from '../../timetable/Schedule';

// The deduplication keys that more than one rule reads.

export const DELAY_KEY = 'delay';
export const REINSTATEMENT_KEY = 'reinstated';

export function formatCancellationKey({ trip }: ScheduledRun): string {
  return `cancelled:${trip.id}`;
}

export function formatAlertKey({ id }: Alert): string {
  return `alert:${id}`;
}
