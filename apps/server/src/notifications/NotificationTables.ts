import type { CalendarDate, NotificationKind } from '@departure-tracker/domain';
import type { Generated } from 'kysely';

export interface NotificationTables {
  /** One row per event that was sent to a rider. One push can report several. */
  notificationLog: {
    installId: string;
    /** The id of a favourite or of an arrival subscription. */
    subjectId: string;
    serviceDate: CalendarDate;
    deduplicationKey: string;
    delayMin: number | null;
    tripId: string | null;
    sentAt: Date;
  };
  /** One row per push. */
  notificationHistory: {
    sequenceNumber: Generated<string>;
    installId: string;
    id: Generated<string>;
    favouriteId: string | null;
    serviceDate: CalendarDate;
    kind: NotificationKind;
    title: string;
    body: string;
    claimUrl: string | null;
    claimDeadline: CalendarDate | null;
    sentAt: Date;
  };
}
