import {
  ARRIVAL_SUBSCRIPTION_TTL_MIN,
  type JourneyReference,
  LEAD_MIN,
  MINUTE_MS,
} from '@departure-tracker/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/Database';
import { findReferencedJourney } from '../../journeys/findReferencedJourney';
import { resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import type { Subscriber } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { listSubscriptionNotifications } from '../rules/listSubscriptionNotifications';
import type { AddressedNotification } from './createPush';
import { MAX_TRAVEL_TIME_MS } from './FavouriteIndex';
import { queueNotifications } from './queueNotifications';
import { selectSentEntries } from './selectSentEntries';
import { withLogLock } from './withLogLock';

interface StoredSubscriber extends Subscriber {
  installId: string;
  subscriptionId: string;
  journeyReference: JourneyReference;
}

function listSubscribers(database: Database, nowMs: number): Promise<StoredSubscriber[]> {
  const serviceDate = sql<string>`journey_reference ->> 'serviceDate'`;
  return database
    .selectFrom('arrivalSubscriptions')
    .innerJoin('installations', 'installations.installId', 'arrivalSubscriptions.installId')
    .select(['installations.installId', 'subscriptionId', 'journeyReference'])
    .select(['notificationsOn', 'leadMin', 'reminderLeadMin'])
    .select((eb) => selectSentEntries(eb.ref('subscriptionId'), serviceDate).as('sentEntries'))
    .where('schedArr', '>=', new Date(nowMs - ARRIVAL_SUBSCRIPTION_TTL_MIN * MINUTE_MS))
    .where('schedArr', '<=', new Date(nowMs + LEAD_MIN.max * MINUTE_MS + MAX_TRAVEL_TIME_MS))
    .where('pushToken', 'is not', null)
    .where('pushPlatform', 'is not', null)
    .execute();
}

function applyRules(subscriber: StoredSubscriber, context: RuleContext): AddressedNotification[] {
  const { installId, subscriptionId, journeyReference } = subscriber;
  const scheduledJourney = findReferencedJourney(context.state.schedule, journeyReference);
  if (!scheduledJourney) {
    return [];
  }
  const journey = resolveLiveJourney(scheduledJourney, context.state);
  const notifications = listSubscriptionNotifications(journey, subscriber, context);
  const subject = { idField: 'subscriptionId', id: subscriptionId } as const;
  return notifications.map((notification) => ({ installId, subject, journey, notification }));
}

/**
 * Evaluates the subscriptions to arrivals of the surrounding hours, and returns the number of
 * queued pushes. Subscriptions are one-off, so few enough are current to read them each time.
 */
export function evaluateSubscriptions(database: Database, context: RuleContext): Promise<number> {
  return withLogLock(database, async (transaction) => {
    const subscribers = await listSubscribers(transaction, context.state.nowMs);
    const notifications = subscribers.flatMap((subscriber) => applyRules(subscriber, context));
    return queueNotifications(transaction, notifications, context.state);
  });
}
