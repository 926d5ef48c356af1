import type { Alert } from '@departure-tracker/domain';

import type { LogEntry } from '../rules/deduplication';

/** An operator's alert, or, without `alert`, a change in the status of the journey itself. */
export interface Disruption extends LogEntry {
  alert?: Alert;
}
