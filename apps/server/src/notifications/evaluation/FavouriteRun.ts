import { ACCESS_TIME_MIN, LEAD_MIN } from '@departure-tracker/domain';

import { resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import type { ScheduledJourney } from '../../journeys/ScheduledJourney';
import type { RealtimeSnapshot } from '../../realtime/RealtimeSnapshot';
import type { Rider } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { isRiding } from '../rules/isRiding';
import { listFavouriteNotifications } from '../rules/listFavouriteNotifications';

/** Selects those riders of a run whose `leadMin` is in an inclusive range. */
export interface RiderSelection {
  run: FavouriteRun;
  fromLeadMin: number;
  toLeadMin: number;
}

/** After a run's scheduled arrival, a push that is due for any rider is due for this one. */
const FULLY_SUBSCRIBED_RIDER: Rider = {
  notificationsOn: true,
  leadMin: LEAD_MIN.max,
  sentEntries: [],
  daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
  alertsOn: true,
  guaranteeAlertsOn: true,
  departureReminderOn: true,
  platformChangeOn: true,
  accessTimeMin: ACCESS_TIME_MIN.min,
};

/** Riders with one key form a cohort: at any time, a push is due for all of them or for none. */
function getCohortKey(rider: Rider, journey: ScheduledJourney): string {
  return JSON.stringify([
    rider.notificationsOn && isRiding(rider, journey),
    rider.leadMin,
    rider.alertsOn,
    rider.guaranteeAlertsOn,
    rider.platformChangeOn,
    rider.departureReminderOn && rider.accessTimeMin,
    rider.sentEntries,
  ]);
}

/** The snapshot's entries that decide the guarantee. Each is replaced when it changes. */
function listLiveEntries({ legs }: ScheduledJourney, snapshot: RealtimeSnapshot): unknown[] {
  return [
    ...legs.map(({ run }) => snapshot.predictionsByRunKey.get(run.key)),
    ...legs.map(({ run }) => snapshot.cancellationsByRunKey.get(run.key)),
  ];
}

/**
 * A saved trip on one service date. It keeps one rider of each cohort, so that the rules decide,
 * without a query, whether anything is due for any of its riders.
 */
export class FavouriteRun {
  /** Undefined until the riders have been read. */
  private cohortRiders: Rider[] | undefined;
  /**
   * Set when nothing is due after the scheduled arrival. From then on only a change to these
   * entries can make a push due, so the rules need not run.
   */
  private settledEntries: unknown[] | undefined;

  constructor(
    readonly tripKey: string,
    readonly journey: ScheduledJourney,
  ) {}

  /**
   * Finds the riders to read from PostgreSQL: all at first, then those for whom a push is due. A
   * run that is first seen after its scheduled arrival is read only if a push can be due.
   */
  findDueSelection(context: RuleContext): RiderSelection | undefined {
    if (!this.cohortRiders) {
      const canPushBeDue =
        context.state.nowMs <= this.journey.arrivalMs ||
        this.listDueRiders([FULLY_SUBSCRIBED_RIDER], context).length > 0;
      return canPushBeDue
        ? { run: this, fromLeadMin: LEAD_MIN.min, toLeadMin: LEAD_MIN.max }
        : undefined;
    }
    const dueRiders = this.listDueRiders(this.cohortRiders, context);
    if (dueRiders.length === 0) {
      return undefined;
    }
    const leadMins = new Set(dueRiders.map((rider) => rider.leadMin));
    return { run: this, fromLeadMin: Math.min(...leadMins), toLeadMin: Math.max(...leadMins) };
  }

  /** Replaces the cohorts of a selection with those of `riders`, as PostgreSQL now has them. */
  replaceCohorts({ fromLeadMin, toLeadMin }: RiderSelection, riders: readonly Rider[]): void {
    const unselectedRiders = (this.cohortRiders ?? []).filter(
      ({ leadMin }) => leadMin < fromLeadMin || leadMin > toLeadMin,
    );
    const ridersByCohortKey = new Map(
      riders.map((rider) => [getCohortKey(rider, this.journey), rider]),
    );
    this.cohortRiders = [...unselectedRiders, ...ridersByCohortKey.values()];
  }

  private listDueRiders(riders: readonly Rider[], context: RuleContext): Rider[] {
    const { state } = context;
    const isPastArrival = state.nowMs > this.journey.arrivalMs;
    const liveEntries = isPastArrival ? listLiveEntries(this.journey, state.snapshot) : undefined;
    if (liveEntries && this.settledEntries?.every((entry, index) => entry === liveEntries[index])) {
      return [];
    }

    const liveJourney = resolveLiveJourney(this.journey, state);
    const dueRiders = riders.filter(
      (rider) => listFavouriteNotifications(liveJourney, rider, context).length > 0,
    );
    if (dueRiders.length === 0) {
      this.settledEntries = liveEntries;
    }
    return dueRiders;
  }
}
