import type { Alert } from '@departure-tracker/domain';

import { listJourneyAlerts } from '../../alerts/listJourneyAlerts';
import type { ScheduledJourney } from '../../journeys/ScheduledJourney';
import type { ScheduledRun } from '../../timetable/Schedule';
import type { TransitState } from '../../transit/TransitState';
import { findSentEntry, type SentEntry, wasSent } from '../deduplication';
import { DELAY_KEY, formatAlertKey, formatCancellationKey } from './disruptionKeys';

function wasStatusSent(run: ScheduledRun, sentEntries: readonly SentEntry[]): boolean {
  return (
    wasSent(sentEntries, formatCancellationKey(run)) ||
    findSentEntry(sentEntries, DELAY_KEY)?.tripId === run.trip.id
  );
}

/**
 * Lists the unsent alerts that apply between now and the scheduled arrival. An alert that names a
 * run already pushed as cancelled or delayed is omitted, because it repeats that push.
 */
export function listUnsentAlerts(
  journey: ScheduledJourney,
  sentEntries: readonly SentEntry[],
  state: TransitState,
): Alert[] {
  // An arrival subscription is also evaluated after the scheduled arrival.
  const range = { fromMs: state.nowMs, toMs: Math.max(state.nowMs, journey.arrivalMs) };
  const repeatsSentStatus = ({ tripIds }: Alert): boolean =>
    journey.legs.some(
      ({ run }) => tripIds.includes(run.trip.id) && wasStatusSent(run, sentEntries),
    );

  return listJourneyAlerts(journey, state, range).filter(
    (alert) => !wasSent(sentEntries, formatAlertKey(alert)) && !repeatsSentStatus(alert),
  );
}
