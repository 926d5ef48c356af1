import type { PushPlatform } from '@departure-tracker/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

import type { PushMessage } from './PushSender';

export type PushContent = Pick<PushMessage, 'title' | 'body' | 'data'>;

export interface PushTables {
  /** Pushes that are not delivered yet. */
  pushOutbox: {
    /** Increases in queueing order. pg returns a bigint as a string. */
    id: GeneratedAlways<string>;
    installId: string;
    platform: PushPlatform;
    collapseId: string;
    content: JSONColumnType<PushContent>;
    expiresAt: Date;
    nextAttemptAt: Date;
    /** The earlier of `expiresAt` and the end of the retry period. */
    dropAt: Date;
    /** Until this time, one process is sending the push and no other may. */
    claimedUntil: Date | null;
    failureCount: Generated<number>;
  };
}
