import { SECOND_MS } from '@departure-tracker/domain';
import { sql } from 'kysely';

import type { Database } from '../database/Database';
import type { PushContent } from './PushTables';

/** Well above the send timeout, so a claim expires only when its process has ended. */
const CLAIM_DURATION_MS = 30 * SECOND_MS;

export interface ClaimedPush {
  id: string;
  installId: string;
  /** Null when the installation lost its token after the push was queued. */
  pushToken: string | null;
  collapseId: string;
  content: PushContent;
  expiresAt: Date;
  failureCount: number;
}

/**
 * Reserves those of `ids` that are still due and that no other process is sending. The claim
 * commits at once, so no row lock is held while the pushes are sent.
 */
export async function claimPushes(
  database: Database,
  ids: readonly string[],
  nowMs: number,
): Promise<ClaimedPush[]> {
  const now = new Date(nowMs);
  const { rows } = await sql<ClaimedPush>`
    with claimable as (
      select id from push_outbox
      where id = any (${ids})
        and next_attempt_at <= ${now}
        and drop_at > ${now}
        and (claimed_until is null or claimed_until <= ${now})
      for update skip locked
    ), claimed as (
      update push_outbox set claimed_until = ${new Date(nowMs + CLAIM_DURATION_MS)}
      where id = any (array(select id from claimable))
      returning id, install_id, collapse_id, content, expires_at, failure_count
    )
    select *, (select push_token from installations where install_id = claimed.install_id)
    from claimed
    order by id
  `.execute(database);
  return rows;
}
