import type { Alert } from '@departure-tracker/domain';

import type { ScheduledJourney, ScheduledLeg } from '../journeys/ScheduledJourney';
import type { TimeRange } from '../time/TimeRange';
import type { TransitState } from '../transit/TransitState';
import { type AlertScope, listAlerts } from './listAlerts';

function getLegScope({ run, boardingIndex, alightingIndex }: ScheduledLeg): AlertScope {
  const sectionCalls = run.trip.pattern.calls.slice(boardingIndex, alightingIndex + 1);
  return { runs: [run], stationIds: sectionCalls.map((call) => call.stationId), isBoard: false };
}

/** Lists the alerts that apply to the rider's section of either leg at some time in `range`. */
export function listJourneyAlerts(
  journey: ScheduledJourney,
  { snapshot }: TransitState,
  range: TimeRange,
): Alert[] {
  return listAlerts(snapshot, journey.legs.map(getLegScope), range);
}
