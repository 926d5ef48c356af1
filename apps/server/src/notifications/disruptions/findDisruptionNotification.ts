import type { Alert } from '@departure-tracker/domain';

import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { DueNotification } from '../DueNotification';
import type { Rider, Subscriber } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { formatTripName } from '../text/journeyNames';
import { describeAlternative } from './describeAlternative';
import { describeStatus } from './describeStatus';
import { formatAlertKey } from './disruptionKeys';
import { listUnsentAlerts } from './listUnsentAlerts';
import { listUnsentStatusChanges } from './listUnsentStatusChanges';

function describeAlert({ header, body }: Alert): string {
  const text = header.trim() || body.trim();
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

/** Combines all disruptions that have not been sent to the recipient into one push. */
export function findDisruptionNotification(
  journey: LiveJourney,
  recipient: Rider | Subscriber,
  context: RuleContext,
): DueNotification | undefined {
  const { state, lastKnownState } = context;
  const statusChanges = listUnsentStatusChanges(journey, recipient.sentEntries, context);
  const alerts = listUnsentAlerts(journey.scheduledJourney, recipient.sentEntries, state);
  const alertEntries = alerts.map((alert) => ({ deduplicationKey: formatAlertKey(alert) }));
  const logEntries = [...statusChanges, ...alertEntries];
  const [firstEntry] = logEntries;
  if (!firstEntry) {
    return undefined;
  }

  const hasStatusChanged = statusChanges.length > 0;
  const needsAlternative = hasStatusChanged && 'accessTimeMin' in recipient;
  // Most important first, because a lock screen truncates the body.
  const bodyParts = [
    formatTripName(journey, state.schedule),
    hasStatusChanged ? describeStatus(journey, statusChanges, state) : 'may be affected:',
    needsAlternative && describeAlternative(journey, recipient.accessTimeMin, lastKnownState),
    ...alerts.map(describeAlert),
  ];
  return {
    kind: 'disruption',
    body: bodyParts.filter(Boolean).join(' '),
    // A new status supersedes the previous one, whereas each alert stays in the tray.
    topic: hasStatusChanged ? 'status' : firstEntry.deduplicationKey,
    expiresAtMs: journey.arrivalMs,
    logEntries,
  };
}
