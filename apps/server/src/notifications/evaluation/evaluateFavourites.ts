import type { Database } from '../../database/Database';
import { resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import { addSentEntries } from '../deduplication';
import type { RuleContext } from '../RuleContext';
import { listFavouriteNotifications } from '../rules/listFavouriteNotifications';
import type { AddressedNotification } from './createPush';
import type { RiderSelection } from './FavouriteRun';
import { listRiders, type RiderGroup } from './listRiders';
import { queueNotifications } from './queueNotifications';
import { withLogLock } from './withLogLock';

/** Returns the group's due notifications, and adds their entries to each rider's `sentEntries`. */
function applyRules(
  { selection, riders }: RiderGroup,
  context: RuleContext,
): AddressedNotification[] {
  const journey = resolveLiveJourney(selection.run.journey, context.state);
  return riders.flatMap((rider) => {
    const notifications = listFavouriteNotifications(journey, rider, context);
    rider.sentEntries = addSentEntries(rider.sentEntries, notifications, context.state.nowMs);

    const subject = { idField: 'favouriteId', id: rider.favouriteId } as const;
    const { installId } = rider;
    return notifications.map((notification) => ({ installId, subject, journey, notification }));
  });
}

/** Evaluates the selected riders in one transaction, and returns the number of queued pushes. */
export async function evaluateFavourites(
  database: Database,
  selections: readonly RiderSelection[],
  context: RuleContext,
): Promise<number> {
  const committed = await withLogLock(database, async (transaction) => {
    const groups = await listRiders(transaction, selections);
    const notifications = groups.flatMap((group) => applyRules(group, context));
    const pushCount = await queueNotifications(transaction, notifications, context.state);
    return { groups, pushCount };
  });
  // After a failed transaction the old cohorts remain, so the next evaluation tries again.
  for (const { selection, riders } of committed.groups) {
    selection.run.replaceCohorts(selection, riders);
  }
  return committed.pushCount;
}
