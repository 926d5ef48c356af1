import type { CalendarDate, NotificationKind } from '@departure-tracker/domain';

import type { LogEntry } from './deduplication';

/** A rule's decision to send one push. */
export interface DueNotification {
  kind: NotificationKind;
  body: string;
  /** In the tray, a push replaces the one before it with the same recipient, run and topic. */
  topic: string;
  expiresAtMs: number;
  logEntries: readonly LogEntry[];
  claimUrl?: string;
  claimDeadline?: CalendarDate;
}
