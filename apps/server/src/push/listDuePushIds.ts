import { sql } from 'kysely';

import type { PushDeliveryContext } from './PushDeliveryContext';

/**
 * Lists the pushes to attempt, oldest first. A push waits for any older one with its collapse id,
 * so that they reach the tray in order.
 *
 * One scan serves all batches. The outbox grows from empty faster than its statistics are updated,
 * so for a query with a limit the planner would sort the whole table once per batch.
 */
export async function listDuePushIds(context: PushDeliveryContext): Promise<string[]> {
  const { database, platform, clock } = context;
  const { rows } = await sql<{ id: string }>`
    select id from (
      select distinct on (install_id, collapse_id) id, next_attempt_at
      from push_outbox
      where platform = ${platform}
      order by install_id, collapse_id, id
    ) as oldest_pushes
    where next_attempt_at <= ${new Date(clock.getNowMs())}
    order by id
  `.execute(database);
  return rows.map((row) => row.id);
}
