import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import { findDisruptionNotification } from '../disruptions/findDisruptionNotification';
import type { DueNotification } from '../DueNotification';
import type { Rider } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { hasAlertWindowOpened, isInAlertWindow } from './alertWindow';
import { findDepartureReminder } from './findDepartureReminder';
import { findGuaranteeNotification } from './findGuaranteeNotification';
import { findPlatformNotification } from './findPlatformNotification';
import { isRiding } from './isRiding';

/** Lists the pushes that are due now for one run of a favourite. */
export function listFavouriteNotifications(
  journey: LiveJourney,
  rider: Rider,
  context: RuleContext,
): DueNotification[] {
  const { scheduledJourney } = journey;
  if (!rider.notificationsOn || !isRiding(rider, scheduledJourney)) {
    return [];
  }
  const { nowMs } = context.state;
  const isInWindow = isInAlertWindow(scheduledJourney, rider.leadMin, nowMs);
  const hasWindowOpened = hasAlertWindowOpened(scheduledJourney, rider.leadMin, nowMs);
  return [
    rider.alertsOn && isInWindow && findDisruptionNotification(journey, rider, context),
    rider.guaranteeAlertsOn &&
      hasWindowOpened &&
      findGuaranteeNotification(journey, rider, context),
    rider.platformChangeOn && isInWindow && findPlatformNotification(journey, rider, context),
    rider.departureReminderOn && findDepartureReminder(journey, rider, context),
  ].filter((notification) => notification !== false && notification !== undefined);
}
