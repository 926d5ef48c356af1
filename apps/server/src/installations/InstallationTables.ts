import type { FavouriteTrip, JourneyReference, PushPlatform } from '@departure-tracker/domain';
import type { Generated, JSONColumnType } from 'kysely';

/** The phone owns prefs and favourites. These tables keep only what notifications need. */
export interface InstallationTables {
  installations: {
    installId: string;
    secretHash: Buffer;
    revision: number;
    /** Detects a `PUT` that changes nothing, which the phone sends at each launch. */
    contentHash: Buffer;
    notificationsOn: boolean;
    guaranteeAlertsOn: boolean;
    pushToken: string | null;
    pushPlatform: PushPlatform | null;
    pushTokenRegisteredAt: Date | null;
    lastSeenAt: Date;
  };
  installationTombstones: {
    installIdHash: Buffer;
    secretHash: Buffer;
    deletedAt: Date;
  };
  favourites: {
    installId: string;
    favouriteId: string;
    /** A hash of `trip`, shared by all of its riders. */
    tripKey: string;
    trip: JSONColumnType<FavouriteTrip>;
    daysOfWeek: number[];
    alertsOn: boolean;
    /** `Prefs.leadMin`, stored here so that one index finds the riders whose window opens. */
    leadMin: number;
    accessTimeMin: number;
    departureReminderOn: boolean;
    platformChangeOn: boolean;
    /** The inserting transaction, by which every process finds new rows. Rows are never updated. */
    transactionId: Generated<string>;
  };
  arrivalSubscriptions: {
    installId: string;
    subscriptionId: string;
    journeyReference: JSONColumnType<JourneyReference>;
    schedArr: Date;
    /** `Prefs.leadMin`. */
    leadMin: number;
    /** `ArrivalSubscription.leadMin`. */
    reminderLeadMin: number;
  };
}
