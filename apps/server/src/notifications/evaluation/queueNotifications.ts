import { sql } from 'kysely';

import type { Database } from '../../database/Database';
import { enqueuePushes, type QueuedPush } from '../../push/enqueuePushes';
import type { TransitState } from '../../transit/TransitState';
import { type AddressedNotification, createPush } from './createPush';

interface OutgoingNotification extends AddressedNotification {
  push: QueuedPush;
}

/** Returns the installations that still exist, and makes their deletion wait for the commit. */
async function lockInstallations(
  transaction: Database,
  installIds: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .selectFrom('installations')
    .select('installId')
    .where('installId', '=', sql<string>`any(${installIds})`)
    .forKeyShare()
    .execute();
  return new Set(rows.map((row) => row.installId));
}

async function insertLogRows(
  transaction: Database,
  outgoing: readonly OutgoingNotification[],
  sentAt: Date,
): Promise<void> {
  const rows = outgoing.flatMap(({ subject, push, notification }) =>
    notification.logEntries.map((entry) => ({ subject, push, entry })),
  );
  await sql`
    insert into notification_log
      (sent_at, install_id, subject_id, service_date, deduplication_key, delay_min, trip_id)
    select ${sentAt}, * from unnest(
      ${rows.map(({ push }) => push.installId)}::uuid[],
      ${rows.map(({ subject }) => subject.id)}::uuid[],
      ${rows.map(({ push }) => push.data.serviceDate)}::date[],
      ${rows.map(({ entry }) => entry.deduplicationKey)}::text[],
      ${rows.map(({ entry }) => entry.delayMin)}::integer[],
      ${rows.map(({ entry }) => entry.tripId)}::text[]
    )
  `.execute(transaction);
}

async function insertHistoryRows(
  transaction: Database,
  outgoing: readonly OutgoingNotification[],
  sentAt: Date,
): Promise<void> {
  await sql`
    insert into notification_history (
      sent_at, install_id, favourite_id, service_date, kind, title, body, claim_url, claim_deadline
    )
    select ${sentAt}, * from unnest(
      ${outgoing.map(({ push }) => push.installId)}::uuid[],
      ${outgoing.map(({ push }) => push.data.favouriteId)}::uuid[],
      ${outgoing.map(({ push }) => push.data.serviceDate)}::date[],
      ${outgoing.map(({ push }) => push.data.kind)}::text[],
      ${outgoing.map(({ push }) => push.title)}::text[],
      ${outgoing.map(({ push }) => push.body)}::text[],
      ${outgoing.map(({ notification }) => notification.claimUrl)}::text[],
      ${outgoing.map(({ notification }) => notification.claimDeadline)}::date[]
    )
  `.execute(transaction);
}

/**
 * Writes the log rows, the history row and the outbox row of each notification, which therefore
 * commit together or not at all. Returns the number of queued pushes.
 */
export async function queueNotifications(
  transaction: Database,
  notifications: readonly AddressedNotification[],
  state: TransitState,
): Promise<number> {
  if (notifications.length === 0) {
    return 0;
  }
  const installIds = notifications.map((notification) => notification.installId);
  const existingInstallIds = await lockInstallations(transaction, installIds);
  const outgoing = notifications
    .filter((notification) => existingInstallIds.has(notification.installId))
    .map((notification) => ({ ...notification, push: createPush(notification, state) }));
  const pushes = outgoing.map(({ push }) => push);

  await insertLogRows(transaction, outgoing, new Date(state.nowMs));
  await insertHistoryRows(transaction, outgoing, new Date(state.nowMs));
  await enqueuePushes(transaction, pushes, state.nowMs);
  return pushes.length;
}
