import { type LiveJourney, resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import { type LogEntry, type SentEntry, wasSent } from '../deduplication';
import type { RuleContext } from '../RuleContext';
import { findCancellation } from './findCancellation';
import { findDelay } from './findDelay';
import { findMissedConnection } from './findMissedConnection';
import { findReinstatement } from './findReinstatement';
import { listSkippedStops } from './listSkippedStops';

/** Whether a feed that is now stale last reported a cancellation or a skipped stop. */
function isUnservedInStaleFeed(journey: LiveJourney, { lastKnownState }: RuleContext): boolean {
  return journey.isServed && !resolveLiveJourney(journey.scheduledJourney, lastKnownState).isServed;
}

/** Lists the disruptions of the journey itself, as opposed to alerts, that are not in the log. */
export function listUnsentStatusChanges(
  journey: LiveJourney,
  sentEntries: readonly SentEntry[],
  context: RuleContext,
): LogEntry[] {
  const statusChanges = [
    findCancellation(journey, sentEntries),
    findReinstatement(journey, sentEntries, context),
    findDelay(journey, sentEntries),
    findMissedConnection(journey),
    ...listSkippedStops(journey),
  ]
    .filter((entry) => entry !== undefined)
    .filter((entry) => !wasSent(sentEntries, entry.deduplicationKey));
  // A delay from a current feed must not replace "cancelled" or "not stopping" in the tray.
  return statusChanges.length > 0 && isUnservedInStaleFeed(journey, context) ? [] : statusChanges;
}
