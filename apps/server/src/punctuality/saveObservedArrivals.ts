import { sql } from 'kysely';

import type { Database } from '../database/Database';
import type { ObservedArrival } from './PunctualityTables';

/** Every process saves the same arrivals. Each writes in key order, so they cannot deadlock. */
export async function saveObservedArrivals(
  database: Database,
  arrivals: readonly ObservedArrival[],
): Promise<void> {
  const keyColumns = sql`line_id, trip_number, station_id, service_date, service_time_seconds`;
  // The delays are numeric, which the insert rounds: a feed's time can have a fraction of a second.
  await sql`
    insert into observed_arrivals (${keyColumns}, delay_seconds)
    select distinct on (${keyColumns}) *
    from unnest(
      ${arrivals.map((arrival) => arrival.lineId)}::text[],
      ${arrivals.map((arrival) => arrival.tripNumber)}::text[],
      ${arrivals.map((arrival) => arrival.stationId)}::text[],
      ${arrivals.map((arrival) => arrival.serviceDate)}::date[],
      ${arrivals.map((arrival) => arrival.serviceTimeSeconds)}::integer[],
      ${arrivals.map((arrival) => arrival.delaySeconds)}::numeric[]
    ) as arrival (${keyColumns}, delay_seconds)
    order by ${keyColumns}
    on conflict (${keyColumns}) do update set delay_seconds = excluded.delay_seconds
    where observed_arrivals.delay_seconds is distinct from excluded.delay_seconds
  `.execute(database);
}
