import type { Guarantee } from '@departure-tracker/domain';

import type { FeedName } from '../feeds/FeedUpdate';
import { getStaleSinceMs } from '../realtime/getStaleSinceMs';
import type { RealtimeSnapshot } from '../realtime/RealtimeSnapshot';
import type { TransitState } from '../transit/TransitState';

interface RuleSettings {
  guarantee: Guarantee | undefined;
  /** The feeds that the source has, including any that has not answered yet. */
  feedNames: readonly FeedName[];
}

/** The input that all rules share during one evaluation. */
export interface RuleContext extends RuleSettings {
  /** Holds no data of a stale feed, so a rule that reads it cannot derive a push from any. */
  state: TransitState;
  /** What the app shows, stale data included. It can time, word or withhold a push. */
  lastKnownState: TransitState;
}

function omitStaleData({ schedule, snapshot, nowMs }: TransitState): RealtimeSnapshot {
  const isCurrent = (feedName: FeedName): boolean =>
    getStaleSinceMs(snapshot, feedName, nowMs) === null;
  const currentPlatforms = [...snapshot.platformsByStationId].filter(([stationId]) =>
    isCurrent(stationId === schedule.hubStationId ? 'hubPlatforms' : 'stationPlatforms'),
  );
  return {
    ...snapshot,
    predictionsByRunKey: isCurrent('tripUpdates') ? snapshot.predictionsByRunKey : new Map(),
    cancellationsByRunKey: isCurrent('cancellations') ? snapshot.cancellationsByRunKey : new Map(),
    platformsByStationId: new Map(currentPlatforms),
    alerts: isCurrent('alerts') ? snapshot.alerts : [],
  };
}

export function createRuleContext(
  lastKnownState: TransitState,
  { guarantee, feedNames }: RuleSettings,
): RuleContext {
  const snapshot = omitStaleData(lastKnownState);
  // Most alerts are `info`, which is never pushed. Filtering here avoids a match per journey.
  const alerts = snapshot.alerts.filter((alert) => alert.severity !== 'info');
  const state = { ...lastKnownState, snapshot: { ...snapshot, alerts } };
  return { state, lastKnownState, guarantee, feedNames };
}
