import { type Expression, type RawBuilder, sql } from 'kysely';

import type { SentEntry } from '../deduplication';

/**
 * A subquery for the log of one subject and run, in a query that joins `installations`.
 * `serviceDate` is text, because a client can send a date that PostgreSQL refuses, such as year 0.
 */
export function selectSentEntries(
  subjectId: Expression<string>,
  serviceDate: Expression<string>,
): RawBuilder<SentEntry[]> {
  return sql`(
    select coalesce(json_agg(json_strip_nulls(json_build_object(
      'deduplicationKey', log.deduplication_key,
      'delayMin', log.delay_min,
      'tripId', log.trip_id,
      'sentAtMs', round(extract(epoch from log.sent_at) * 1000)
    ))), '[]')
    from notification_log as log
    where log.install_id = installations.install_id
      and log.subject_id = ${subjectId}
      and log.service_date::text = ${serviceDate}
  )`;
}
