import { ARRIVAL_SUBSCRIPTION_TTL_MIN, MINUTE_MS } from '@departure-tracker/domain';

import { type LiveJourney, resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import { findDisruptionNotification } from '../disruptions/findDisruptionNotification';
import type { DueNotification } from '../DueNotification';
import type { Subscriber } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { hasAlertWindowOpened } from './alertWindow';
import { findArrivalReminder } from './findArrivalReminder';
import { getDestinationCall } from './getDestinationCall';

function isArrivalPending(lastKnownJourney: LiveJourney, nowMs: number): boolean {
  const { scheduledJourney, progress } = lastKnownJourney;
  return (
    nowMs < scheduledJourney.arrivalMs + ARRIVAL_SUBSCRIPTION_TTL_MIN * MINUTE_MS &&
    !getDestinationCall(lastKnownJourney).isArrivalObserved &&
    // Without an observation this is provisional: a new prediction makes the run delayed again.
    progress.status !== 'completed'
  );
}

/**
 * Lists the pushes that are due now for an arrival subscription. Unlike a rider, who is on board,
 * a subscriber still needs disruption pushes after the scheduled arrival.
 */
export function listSubscriptionNotifications(
  journey: LiveJourney,
  subscriber: Subscriber,
  context: RuleContext,
): DueNotification[] {
  const { scheduledJourney } = journey;
  const { nowMs } = context.state;
  const lastKnownJourney = resolveLiveJourney(scheduledJourney, context.lastKnownState);
  if (!subscriber.notificationsOn || !isArrivalPending(lastKnownJourney, nowMs)) {
    return [];
  }
  return [
    hasAlertWindowOpened(scheduledJourney, subscriber.leadMin, nowMs)
      ? findDisruptionNotification(journey, subscriber, context)
      : undefined,
    findArrivalReminder(journey, subscriber, context),
  ].filter((notification) => notification !== undefined);
}
