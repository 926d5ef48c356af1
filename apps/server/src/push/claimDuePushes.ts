import { type PushPlatform, SECOND_MS } from '@departure-tracker/domain';
import { sql } from 'kysely';

import type { Database } from '../database/Database';
import type { PushContent } from './PushTables';

export const PUSH_BATCH_SIZE = 500;
/** Well above the send timeout, so a claim runs out only when its process has ended. */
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
 * Reserves the next batch for this process. The claim commits at once, so no row lock is held while
 * the batch is sent. A push waits for any older one with its collapse id, which keeps their order.
 */
export async function claimDuePushes(
  database: Database,
  platform: PushPlatform,
  nowMs: number,
): Promise<ClaimedPush[]> {
  const now = new Date(nowMs);
  const { rows } = await sql<ClaimedPush>`
    with due as (
      select id from push_outbox as push
      where platform = ${platform}
        and next_attempt_at <= ${now}
        and drop_at > ${now}
        and (claimed_until is null or claimed_until <= ${now})
        and id = (
          select min(id) from push_outbox
          where install_id = push.install_id and collapse_id = push.collapse_id
        )
      order by next_attempt_at, id
      limit ${PUSH_BATCH_SIZE}
      for update skip locked
    ), claimed as (
      update push_outbox set claimed_until = ${new Date(nowMs + CLAIM_DURATION_MS)}
      where id = any (array(select id from due))
      returning *
    )
    select id, install_id, collapse_id, content, expires_at, failure_count,
      (select push_token from installations where install_id = claimed.install_id)
    from claimed
    order by id
  `.execute(database);
  return rows;
}
