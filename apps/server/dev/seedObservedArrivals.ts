import { addDays, type CalendarDate, DAY_MS, getLocalDate } from '@departure-tracker/domain';
import { hash } from 'node:crypto';

import type { Database } from '../src/database/Database';
import { createScheduledArrival } from '../src/punctuality/createScheduledArrival';
import { getPunctuality } from '../src/punctuality/getPunctuality';
import type { ObservedArrival } from '../src/punctuality/PunctualityTables';
import { saveObservedArrivals } from '../src/punctuality/saveObservedArrivals';
import type { ScheduledRun } from '../src/timetable/Schedule';
import type { TransitState } from '../src/transit/TransitState';

const SEEDED_DAY_COUNT = 20;
/** Equally likely, so a run is on time on 7 days of 8. */
const SAMPLE_DELAYS_SECONDS = [0, 0, 0, 30, 60, 120, 240, 540];

function listSampleArrivals(run: ScheduledRun, serviceDate: CalendarDate): ObservedArrival[] {
  // The same on every start, and different for each trip and date.
  const randomByte = hash('sha256', run.trip.tripNumber + serviceDate, 'buffer').readUInt8();
  const delaySeconds = SAMPLE_DELAYS_SECONDS[randomByte % SAMPLE_DELAYS_SECONDS.length] ?? 0;
  return run.trip.pattern.calls
    .filter((call) => call.canAlight)
    .map((call) => ({ ...createScheduledArrival(run, call), serviceDate, delaySeconds }));
}

/**
 * Invents past arrivals for the runs of today and tomorrow that have no punctuality yet. It works
 * one run at a time, so that the server stays responsive meanwhile.
 */
export async function seedObservedArrivals(
  database: Database,
  { schedule, nowMs }: TransitState,
): Promise<void> {
  const today = getLocalDate(nowMs, schedule.timeZone);
  const pastDates = Array.from({ length: SEEDED_DAY_COUNT }, (_, index) =>
    addDays(today, -1 - index),
  );
  const runs = schedule.listServiceDays(nowMs, nowMs + DAY_MS).flatMap((day) => day.runs);

  for (const run of runs) {
    const [sampleArrival] = listSampleArrivals(run, today);
    if (sampleArrival && !(await getPunctuality(database, sampleArrival))) {
      const arrivals = pastDates.flatMap((serviceDate) => listSampleArrivals(run, serviceDate));
      await saveObservedArrivals(database, arrivals);
    }
  }
}
