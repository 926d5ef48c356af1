import { addDays, getLocalDate, HOUR_MS } from '@departure-tracker/domain';

import { findFavouriteJourney } from '../../src/favourites/findFavouriteJourney';
import { resolveLiveJourney } from '../../src/journeys/resolveLiveJourney';
import { addSentEntries } from '../../src/notifications/deduplication';
import { listFavouriteNotifications } from '../../src/notifications/rules/listFavouriteNotifications';

/** Runs the rules for every favourite at every evaluation, with no cache and no database. */
export class NaiveEvaluator {
  /** One per push, in the shape of a history row. */
  readonly notifications = [];
  private readonly sentEntriesByLogKey = new Map();

  evaluateInstallations(requestsByInstallId, context) {
    const today = getLocalDate(context.state.nowMs, context.state.schedule.timeZone);
    for (const [installId, { prefs, favourites }] of requestsByInstallId) {
      for (const favourite of prefs.pushToken ? favourites : []) {
        for (const serviceDate of [addDays(today, -1), today, addDays(today, 1)]) {
          this.evaluateRun({ installId, ...prefs, ...favourite }, serviceDate, context);
        }
      }
    }
  }

  private evaluateRun(rider, serviceDate, context) {
    const { schedule, nowMs } = context.state;
    const journey = findFavouriteJourney(schedule, rider, serviceDate);
    if (!journey || nowMs > journey.departureMs + 8 * HOUR_MS) {
      return;
    }
    const { installId, id: favouriteId } = rider;
    const logKey = `${installId}/${favouriteId}/${serviceDate}`;
    const sentEntries = this.sentEntriesByLogKey.get(logKey) ?? [];
    const liveJourney = resolveLiveJourney(journey, context.state);
    const notifications = listFavouriteNotifications(
      liveJourney,
      { ...rider, sentEntries },
      context,
    );

    this.sentEntriesByLogKey.set(logKey, addSentEntries(sentEntries, notifications, nowMs));
    for (const { kind, body } of notifications) {
      this.notifications.push({
        installId,
        favouriteId,
        serviceDate,
        sentAt: new Date(nowMs),
        kind,
        body,
      });
    }
  }
}
