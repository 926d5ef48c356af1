import type { SentEntry } from './deduplication';

/** What the rules know about the owner of a favourite or a subscription, for one run. */
interface Recipient {
  notificationsOn: boolean;
  leadMin: number;
  sentEntries: readonly SentEntry[];
}

/** The owner of a favourite. A new field that decides whether a push is due joins `getCohortKey`. */
export interface Rider extends Recipient {
  daysOfWeek: readonly number[];
  alertsOn: boolean;
  guaranteeAlertsOn: boolean;
  departureReminderOn: boolean;
  platformChangeOn: boolean;
  accessTimeMin: number;
}

/** The owner of an arrival subscription. */
export interface Subscriber extends Recipient {
  reminderLeadMin: number;
}
