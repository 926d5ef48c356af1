import type { FavouriteTrip } from '@departure-tracker/domain';
import { type Expression, sql } from 'kysely';

import type { Database } from '../../database/Database';

export interface SavedTrip {
  tripKey: string;
  trip: FavouriteTrip;
}

/**
 * Transactions commit in another order than they start, so a timestamp or a sequence number would
 * miss rows. A PostgreSQL snapshot records exactly which transactions had committed. The lower
 * bound uses the index; the upper bound ignores ids that a dump brought from another cluster.
 */
function isCommittedAfter(cursor: string): Expression<boolean> {
  return sql`
    transaction_id >= pg_snapshot_xmin(${cursor})
    and transaction_id < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(transaction_id, ${cursor})`;
}

/** Lists the distinct trips of the favourites that any process saved after `cursor`, or of all. */
export async function listSavedTrips(
  database: Database,
  cursor: string | undefined,
): Promise<{ savedTrips: SavedTrip[]; nextCursor: string }> {
  // Read first, so that a commit between the two queries is listed twice rather than never.
  const { nextCursor } = await database
    .selectNoFrom(sql<string>`pg_current_snapshot()::text`.as('nextCursor'))
    .executeTakeFirstOrThrow();

  const query = database.selectFrom('favourites').distinctOn('tripKey').select(['tripKey', 'trip']);
  const savedTrips = await (cursor ? query.where(isCommittedAfter(cursor)) : query).execute();
  return { savedTrips, nextCursor };
}
