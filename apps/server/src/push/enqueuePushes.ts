import { sql } from 'kysely';

import type { Database } from '../database/Database';
import { formatInstant } from '../time/formatInstant';
import type { PushMessage } from './PushSender';

export type QueuedPush = { installId: string } & Omit<PushMessage, 'to'>;

/**
 * Adds `pushes` to the outbox in one statement, oldest first. A push for an installation that has
 * no token is skipped. The token is read again at delivery, because it can change until then.
 */
export async function enqueuePushes(
  transaction: Database,
  pushes: readonly QueuedPush[],
  nowMs: number,
): Promise<void> {
  // One array per column, because a statement takes at most 65,535 parameters.
  await sql`
    insert into push_outbox
      (install_id, platform, collapse_id, content, expires_at, drop_at, next_attempt_at)
    select
      install_id, push_platform, collapse_id, content, expires_at, expires_at, ${new Date(nowMs)}
    from unnest(
      ${pushes.map((push) => push.installId)}::uuid[],
      ${pushes.map((push) => push.collapseId)}::text[],
      ${pushes.map(({ title, body, data }) => JSON.stringify({ title, body, data }))}::json[],
      ${pushes.map((push) => formatInstant(push.expiresAtMs))}::timestamptz[]
    ) with ordinality as push (install_id, collapse_id, content, expires_at, push_index)
    join installations using (install_id)
    where push_token is not null and push_platform is not null
    order by push_index
  `.execute(transaction);
}
