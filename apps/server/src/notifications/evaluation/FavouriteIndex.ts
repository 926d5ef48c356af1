import {
  type CalendarDate,
  getLocalDate,
  HOUR_MS,
  LEAD_MIN,
  MAX_TRIP_NUMBER_SHIFT_MIN,
  MINUTE_MS,
  parseServiceTime,
  SECOND_MS,
} from '@departure-tracker/domain';

import type { Database } from '../../database/Database';
import { findFavouriteJourney } from '../../favourites/findFavouriteJourney';
import type { Schedule } from '../../timetable/Schedule';
import type { TransitState } from '../../transit/TransitState';
import { FavouriteRun } from './FavouriteRun';
import { listSavedTrips, type SavedTrip } from './listSavedTrips';

/** The longest alert window, for a run that has moved as much earlier as it can. */
const LOOK_AHEAD_MS = (LEAD_MIN.max + MAX_TRIP_NUMBER_SHIFT_MIN) * MINUTE_MS;
/** How long after its scheduled departure a journey, with its delay, is still evaluated. */
export const MAX_TRAVEL_TIME_MS = 8 * HOUR_MS;

interface IndexedTrip extends SavedTrip {
  /** `schedDepTime` in milliseconds from the start of a service date. */
  departureOffsetMs: number;
  /** Filled on first use. Null for a date on which the trip does not run. */
  runsByServiceDate: Map<CalendarDate, FavouriteRun | null>;
}

function resolveRun(
  { tripKey, trip, runsByServiceDate }: IndexedTrip,
  schedule: Schedule,
  serviceDate: CalendarDate,
): FavouriteRun | null {
  let run = runsByServiceDate.get(serviceDate);
  if (run === undefined) {
    const journey = findFavouriteJourney(schedule, trip, serviceDate);
    run = journey ? new FavouriteRun(tripKey, journey) : null;
    runsByServiceDate.set(serviceDate, run);
  }
  return run;
}

/** One process's cache of the distinct trips in the `favourites` table. */
export class FavouriteIndex {
  private readonly tripsByKey = new Map<string, IndexedTrip>();
  private lastRefresh: { schedule: Schedule; localDate: CalendarDate; cursor: string } | undefined;

  /**
   * Resets each trip that has a newly saved favourite. A new timetable resets all of them, and so
   * does a new day, which releases past runs and trips without a favourite.
   */
  async refreshTrips(database: Database, { schedule, nowMs }: TransitState): Promise<void> {
    const { lastRefresh } = this;
    const localDate = getLocalDate(nowMs, schedule.timeZone);
    const isIncremental = lastRefresh?.schedule === schedule && lastRefresh.localDate === localDate;
    const cursor = isIncremental ? lastRefresh.cursor : undefined;
    const { savedTrips, nextCursor } = await listSavedTrips(database, cursor);

    if (!isIncremental) {
      this.tripsByKey.clear();
    }
    for (const { tripKey, trip } of savedTrips) {
      this.tripsByKey.set(tripKey, {
        tripKey,
        trip,
        departureOffsetMs: parseServiceTime(trip.schedDepTime) * SECOND_MS,
        runsByServiceDate: new Map(),
      });
    }
    this.lastRefresh = { schedule, localDate, cursor: nextCursor };
  }

  /** Lazily yields the runs that can be in an alert window or still under way. */
  *iterateActiveRuns({ schedule, nowMs }: TransitState): Generator<FavouriteRun, void> {
    const fromMs = nowMs - MAX_TRAVEL_TIME_MS;
    const toMs = nowMs + LOOK_AHEAD_MS;
    for (const { serviceDate, startMs } of schedule.listServiceDays(fromMs, toMs)) {
      for (const indexedTrip of this.tripsByKey.values()) {
        const departureMs = startMs + indexedTrip.departureOffsetMs;
        const isActive = fromMs <= departureMs && departureMs <= toMs;
        const run = isActive && resolveRun(indexedTrip, schedule, serviceDate);
        if (run) {
          yield run;
        }
      }
    }
  }
}
