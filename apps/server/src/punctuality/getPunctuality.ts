import {
  DELAYED_THRESHOLD_MIN,
  MAX_TRIP_NUMBER_SHIFT_MIN,
  type PunctualityResponse,
} from '@departure-tracker/domain';

import type { Database } from '../database/Database';
import type { ScheduledArrival } from './PunctualityTables';

const MIN_RUN_COUNT = 5;
const MAX_RUN_COUNT = 20;
const MAX_SHIFT_SECONDS = MAX_TRIP_NUMBER_SHIFT_MIN * 60;

/** Summarises the latest observed arrivals of the same trip at the same station. */
export async function getPunctuality(
  database: Database,
  { lineId, tripNumber, stationId, serviceTimeSeconds }: ScheduledArrival,
): Promise<PunctualityResponse['punctuality']> {
  const arrivals = await database
    .selectFrom('observedArrivals')
    .select((eb) => eb('delaySeconds', '<', DELAYED_THRESHOLD_MIN * 60).as('isOnTime'))
    .where((eb) => eb.and({ lineId, tripNumber, stationId }))
    .where('serviceTimeSeconds', '>=', serviceTimeSeconds - MAX_SHIFT_SECONDS)
    .where('serviceTimeSeconds', '<=', serviceTimeSeconds + MAX_SHIFT_SECONDS)
    .where('delaySeconds', 'is not', null)
    .orderBy('serviceDate', 'desc')
    .limit(MAX_RUN_COUNT)
    .execute();

  const runCount = arrivals.length;
  const onTimeCount = arrivals.filter((arrival) => arrival.isOnTime).length;
  return runCount < MIN_RUN_COUNT ? null : { onTimeCount, runCount };
}
