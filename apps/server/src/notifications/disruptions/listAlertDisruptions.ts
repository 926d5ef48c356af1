import type { Alert } from '@departure-tracker/domain';

import { listJourneyAlerts } from '../../alerts/listJourneyAlerts';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { TransitState } from '../../transit/TransitState';
import { getAlertWindow } from '../rules/alertWindow';
import { wasSent } from '../rules/deduplication';
import type { Recipient } from '../rules/Recipient';
import type { Disruption } from './Disruption';
import { CANCELLATION_KEY } from './findCancellation';
import { DELAY_KEY } from './findDelay';

/**
 * Lists the applicable alerts whose period overlaps the alert window. An alert that names a run
 * already pushed as cancelled or delayed is left out: it is the same news in the operator's words.
 */
export function listAlertDisruptions(
  { scheduledJourney, arrivalMs }: LiveJourney,
  { leadMin, sentEntries }: Recipient,
  state: TransitState,
): Disruption[] {
  const { fromMs, toMs } = getAlertWindow(scheduledJourney, leadMin);
  // An arrival subscription is also evaluated after `toMs`, so its range grows until the arrival.
  const range = { fromMs, toMs: Math.max(toMs, Math.min(state.nowMs, arrivalMs)) };
  const repeatsSentStatus = ({ tripIds }: Alert): boolean =>
    scheduledJourney.legs.some(({ run }) => tripIds.includes(run.trip.id)) &&
    (wasSent(sentEntries, CANCELLATION_KEY) || wasSent(sentEntries, DELAY_KEY));

  return listJourneyAlerts(scheduledJourney, state, range)
    .filter((alert) => !repeatsSentStatus(alert))
    .map((alert) => ({ deduplicationKey: `alert:${alert.id}`, alert }));
}
