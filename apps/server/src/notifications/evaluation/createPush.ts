import { createJourneyReference, MINUTE_MS } from '@departure-tracker/domain';
import { hash } from 'node:crypto';

import { buildJourney } from '../../journeys/buildJourney';
import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import type { QueuedPush } from '../../push/enqueuePushes';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../push/PushSender';
import type { TransitState } from '../../transit/TransitState';
import type { DueNotification } from '../DueNotification';
import { formatTitle } from '../text/journeyNames';
import { sanitizeText } from '../text/sanitizeText';

/** A push that is due at the last moment, such as for a held train, still has time to arrive. */
const MIN_LIFETIME_MS = MINUTE_MS;

export interface AddressedNotification {
  installId: string;
  /** The favourite or arrival subscription, and the field of `PushData` that names it. */
  subject: { idField: 'favouriteId' | 'subscriptionId'; id: string };
  journey: LiveJourney;
  notification: DueNotification;
}

export function createPush(
  { installId, subject, journey, notification }: AddressedNotification,
  state: TransitState,
): QueuedPush {
  const { kind, body, topic, expiresAtMs } = notification;
  const journeyReference = createJourneyReference(buildJourney(journey, state));
  return {
    installId,
    title: sanitizeText(formatTitle(journey, state.schedule), MAX_TITLE_LENGTH),
    body: sanitizeText(body, MAX_BODY_LENGTH),
    data: { ...journeyReference, kind, [subject.idField]: subject.id },
    // Hashed, because APNs allows 64 bytes and a topic can hold an alert's id.
    collapseId: hash(
      'sha256',
      `${subject.id}/${journeyReference.serviceDate}/${topic}`,
      'base64url',
    ),
    expiresAtMs: Math.max(expiresAtMs, state.nowMs + MIN_LIFETIME_MS),
  };
}
