import { sql } from 'kysely';

import { type DroppedPush, logDroppedPushes } from './logDroppedPushes';
import type { PushDeliveryContext } from './PushDeliveryContext';

/**
 * Deletes and logs the pushes that must no longer be sent. A superseded push is one that would
 * replace a newer push in the tray. A push that is being sent stays until its result is known.
 */
export async function dropObsoletePushes(context: PushDeliveryContext): Promise<void> {
  const { database, platform, clock } = context;
  const now = new Date(clock.getNowMs());
  const { rows } = await sql<DroppedPush>`
    with pushes as (
      select id, drop_at, max(id) over (partition by install_id, collapse_id) as newest_id
      from push_outbox
      where platform = ${platform}
    ), obsolete as (
      select id from push_outbox
      where id = any (array(select id from pushes where drop_at <= ${now} or id < newest_id))
        and (claimed_until is null or claimed_until <= ${now})
      for update skip locked
    )
    delete from push_outbox where id = any (array(select id from obsolete))
    returning install_id, collapse_id, failure_count, case
      when expires_at <= ${now} then 'expired'
      when drop_at <= ${now} then 'retry period ended'
      else 'superseded'
    end as reason
  `.execute(database);
  logDroppedPushes(context, rows);
}
