import { DAY_MS, NOTIFICATION_HISTORY_DAYS, type NotificationLog } from '@departure-tracker/domain';

import type { Database } from '../database/Database';
import { type Credentials, verifySecret } from './Credentials';

/** Over 30 a day, which no rider reaches. Bounds the response for a client that provokes more. */
const MAX_NOTIFICATION_COUNT = 1000;

/** Lists the installation's history, newest first. */
export async function listNotifications(
  database: Database,
  credentials: Credentials,
  nowMs: number,
): Promise<NotificationLog[]> {
  const installation = await database
    .selectFrom('installations')
    .select('secretHash')
    .where('installId', '=', credentials.installId)
    .executeTakeFirst();
  verifySecret(credentials, installation?.secretHash);

  const rows = await database
    .selectFrom('notificationHistory')
    .select(['id', 'favouriteId', 'serviceDate', 'kind', 'sentAt'])
    .select(['title', 'body', 'claimUrl', 'claimDeadline'])
    .where('installId', '=', credentials.installId)
    .where('sentAt', '>=', new Date(nowMs - NOTIFICATION_HISTORY_DAYS * DAY_MS))
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_NOTIFICATION_COUNT)
    .execute();
  return rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
}
