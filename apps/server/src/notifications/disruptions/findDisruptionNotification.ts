import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { TransitState } from '../../transit/TransitState';
import { wasSent } from '../rules/deduplication';
import type { DueNotification } from '../rules/DueNotification';
import type { Recipient, Rider, Subscriber } from '../rules/Recipient';
import type { RuleContext } from '../rules/RuleContext';
import { describeAlternative } from './describeAlternative';
import { describeDisruptions } from './describeDisruptions';
import type { Disruption } from './Disruption';
import { findCancellation } from './findCancellation';
import { findDelay } from './findDelay';
import { findMissedConnection } from './findMissedConnection';
import { findReinstatement } from './findReinstatement';
import { listAlertDisruptions } from './listAlertDisruptions';
import { listSkippedStops } from './listSkippedStops';

/** Changes of status come before alerts. */
function listUnsentDisruptions(
  journey: LiveJourney,
  recipient: Recipient,
  state: TransitState,
): Disruption[] {
  const { sentEntries } = recipient;
  return [
    findCancellation(journey),
    findReinstatement(journey, sentEntries, state),
    findDelay(journey, sentEntries),
    findMissedConnection(journey),
    ...listSkippedStops(journey),
    ...listAlertDisruptions(journey, recipient, state),
  ]
    .filter((disruption) => disruption !== undefined)
    .filter((disruption) => !wasSent(sentEntries, disruption.deduplicationKey));
}

/** Combines all disruptions that the recipient has not been told into one push. */
export function findDisruptionNotification(
  journey: LiveJourney,
  recipient: Rider | Subscriber,
  { state, lastKnownState }: RuleContext,
): DueNotification | undefined {
  const disruptions = listUnsentDisruptions(journey, recipient, state);
  const [firstDisruption] = disruptions;
  if (!firstDisruption) {
    return undefined;
  }
  const hasStatusChanged = !firstDisruption.alert;
  const description = describeDisruptions(journey, disruptions, state);
  const alternative =
    hasStatusChanged &&
    'accessTimeMin' in recipient &&
    describeAlternative(journey, recipient.accessTimeMin, lastKnownState);
  return {
    kind: 'disruption',
    body: alternative ? `${description} ${alternative}` : description,
    // A new status supersedes the previous one, whereas each alert stays in the tray.
    topic: hasStatusChanged ? 'status' : firstDisruption.deduplicationKey,
    expiresAtMs: journey.arrivalMs,
    logEntries: disruptions.map(({ deduplicationKey, delayMin, tripId }) => ({
      deduplicationKey,
      delayMin,
      tripId,
    })),
  };
}
