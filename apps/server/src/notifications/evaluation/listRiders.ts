import { sql } from 'kysely';

import type { Database } from '../../database/Database';
import { getServiceDate } from '../getServiceDate';
import type { Rider } from '../Recipient';
import type { RiderSelection } from './FavouriteRun';
import { selectSentEntries } from './selectSentEntries';

interface StoredRider extends Rider {
  installId: string;
  favouriteId: string;
}

export interface RiderGroup {
  selection: RiderSelection;
  riders: StoredRider[];
}

/** Reads the riders of each selection, in one query. A phone without a push token is left out. */
export async function listRiders(
  database: Database,
  selections: readonly RiderSelection[],
): Promise<RiderGroup[]> {
  const { rows } = await sql<StoredRider & { selectionIndex: number }>`
    select
      selection.ordinality::integer - 1 as selection_index,
      install_id, favourite_id, notifications_on, lead_min, days_of_week, alerts_on,
      guarantee_alerts_on, departure_reminder_on, platform_change_on, access_time_min,
      ${selectSentEntries(sql`favourite_id`, sql`selection.service_date`)} as sent_entries
    from unnest(
      ${selections.map(({ run }) => run.tripKey)}::text[],
      ${selections.map(({ run }) => getServiceDate(run.journey))}::text[],
      ${selections.map((selection) => selection.fromLeadMin)}::smallint[],
      ${selections.map((selection) => selection.toLeadMin)}::smallint[]
    ) with ordinality as selection (trip_key, service_date, from_lead_min, to_lead_min)
    join favourites using (trip_key)
    join installations using (install_id)
    where lead_min between from_lead_min and to_lead_min
      and push_token is not null and push_platform is not null
  `.execute(database);

  const groups = selections.map((selection): RiderGroup => ({ selection, riders: [] }));
  for (const row of rows) {
    groups[row.selectionIndex]?.riders.push(row);
  }
  return groups;
}
