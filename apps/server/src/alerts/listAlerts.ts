import type { Alert } from '@departure-tracker/domain';

import { memoizeByObject } from '../collections/memoizeByObject';
import type { AlertSelector, AlertUpdate } from '../feeds/FeedUpdate';
import type { RealtimeSnapshot } from '../realtime/RealtimeSnapshot';
import { formatInstant } from '../time/formatInstant';
import type { TimeRange } from '../time/TimeRange';
import type { ScheduledRun } from '../timetable/Schedule';

/** What a rider is looking at: a leg's run and stations, or a board's runs and its station. */
export interface AlertScope {
  runs: readonly ScheduledRun[];
  stationIds: readonly string[];
  /** A board shows each alert about its station, also while the alert's line has no run there. */
  isBoard: boolean;
}

const SEVERITY_RANKS: Record<Alert['severity'], number> = { severe: 0, warning: 1, info: 2 };

function matchesRun({ lineIds, trips }: AlertSelector, run: ScheduledRun): boolean {
  const matchesLine = lineIds.length === 0 || lineIds.includes(run.trip.line.id);
  return (
    matchesLine &&
    (trips.length === 0 ||
      trips.some(
        ({ tripId, serviceDate = run.serviceDate }) =>
          tripId === run.trip.id && serviceDate === run.serviceDate,
      ))
  );
}

function matchesScope(selector: AlertSelector, { runs, stationIds, isBoard }: AlertScope): boolean {
  const namesStation = selector.stationIds.some((stationId) => stationIds.includes(stationId));
  if (selector.stationIds.length > 0 && !namesStation) {
    return false;
  }
  const matchesAnyLine = selector.lineIds.length === 0 || (isBoard && namesStation);
  const matchesAnyRun = matchesAnyLine && selector.trips.length === 0;
  return matchesAnyRun || runs.some((run) => matchesRun(selector, run));
}

/** An `Alert` has one start and end, so each active period gets its own. */
const listAlertPeriods = memoizeByObject((alertUpdate: AlertUpdate) => {
  const { id, header, body, severity, selectors, activePeriods } = alertUpdate;
  const lineIds = [...new Set(selectors.flatMap((selector) => selector.lineIds))];
  const stationIds = [...new Set(selectors.flatMap((selector) => selector.stationIds))];
  const trips = selectors.flatMap((selector) => selector.trips);
  const tripIds = [...new Set(trips.map((trip) => trip.tripId))];
  return activePeriods.map(({ startMs, endMs }) => {
    const start = formatInstant(startMs);
    const end = endMs === null ? null : formatInstant(endMs);
    const alert: Alert = { id, lineIds, tripIds, stationIds, header, body, start, end, severity };
    return { startMs, endMs: endMs ?? Infinity, alert };
  });
});

/** Lists, most severe first, the alerts that apply to any of `scopes` at some time in `range`. */
export function listAlerts(
  snapshot: RealtimeSnapshot,
  scopes: readonly AlertScope[],
  range: TimeRange,
): Alert[] {
  return snapshot.alerts
    .filter(({ selectors }) =>
      selectors.some((selector) => scopes.some((scope) => matchesScope(selector, scope))),
    )
    .map(
      (alertUpdate) =>
        // GTFS-Realtime excludes the end from a period.
        listAlertPeriods(alertUpdate).find(
          ({ startMs, endMs }) => startMs <= range.toMs && endMs > range.fromMs,
        )?.alert,
    )
    .filter((alert) => alert !== undefined)
    .sort((first, second) => SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity]);
}
