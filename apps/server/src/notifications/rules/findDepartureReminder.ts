import { MINUTE_MS } from '@departure-tracker/domain';

import { getLeaveAtMs } from '../../favourites/getLeaveAtMs';
import { type LiveJourney, resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import { wasSent } from '../deduplication';
import { findPredictedDelayMin } from '../disruptions/findDelay';
import type { DueNotification } from '../DueNotification';
import type { Rider } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { formatTripName } from '../text/journeyNames';

const KIND = 'departureReminder';
/** Any later, "Leave now" would send the rider to a trip that they cannot catch. */
const MAX_LATENESS_MS = 2 * MINUTE_MS;

/** Due at the leave time that the app shows, whatever `leadMin` and the state of the feeds. */
export function findDepartureReminder(
  journey: LiveJourney,
  { accessTimeMin, sentEntries }: Rider,
  { lastKnownState }: RuleContext,
): DueNotification | undefined {
  const { schedule, nowMs } = lastKnownState;
  const { scheduledJourney } = journey;
  const lastKnownJourney = resolveLiveJourney(scheduledJourney, lastKnownState);
  const leaveAtMs = getLeaveAtMs(lastKnownJourney, accessTimeMin);
  // A new early prediction can move `leaveAtMs` into the past, which must not skip the reminder.
  const earlinessMs = Math.max(0, scheduledJourney.departureMs - lastKnownJourney.departureMs);
  const isDue = leaveAtMs <= nowMs && nowMs <= leaveAtMs + earlinessMs + MAX_LATENESS_MS;
  if (!isDue || !lastKnownJourney.isServed || wasSent(sentEntries, KIND)) {
    return undefined;
  }
  const delayMin = findPredictedDelayMin(journey);
  const delayNote = delayMin ? ` It is delayed ${delayMin} min but may make up time.` : '';
  return {
    kind: KIND,
    body: `Leave now for the ${formatTripName(journey, schedule)}.${delayNote}`,
    topic: KIND,
    expiresAtMs: journey.departureMs,
    logEntries: [{ deduplicationKey: KIND }],
  };
}
