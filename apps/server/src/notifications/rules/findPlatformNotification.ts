import { type LiveJourney, resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import { formatTripName } from '../text/journeyNames';
import type { DueNotification } from './DueNotification';
import type { Rider } from './Recipient';
import type { RuleContext } from './RuleContext';

const KIND = 'platformChange';
const KEY_PREFIX = 'platform:';

/** The key counts pushes, because a change back to an earlier platform must be told too. */
function formatKey(pushNumber: number, platform: string): string {
  return `${KEY_PREFIX}${pushNumber}:${platform}`;
}

/** Due when a feed assigns or changes the boarding platform. The timetable's own is not news. */
export function findPlatformNotification(
  journey: LiveJourney,
  { sentEntries }: Rider,
  { lastKnownState }: RuleContext,
): DueNotification | undefined {
  const { liveRun, call, hasDeparted } = journey.legs[0].boarding;
  const assignments = liveRun.snapshot.platformsByStationId.get(call.stationId);
  const { platform, change } = assignments?.get(liveRun.run.key) ?? {};
  if (!platform || hasDeparted) {
    return undefined;
  }

  const platformEntries = sentEntries.filter((entry) =>
    entry.deduplicationKey.startsWith(KEY_PREFIX),
  );
  const pushCount = platformEntries.length;
  const isNew = platformEntries.every(
    ({ deduplicationKey, sentAtMs }) =>
      deduplicationKey !== formatKey(pushCount, platform) &&
      // Another process may have pushed a change that this one has not polled yet.
      change &&
      change.changedAtMs >= sentAtMs,
  );
  if (!isNew || !resolveLiveJourney(journey.scheduledJourney, lastKnownState).isServed) {
    return undefined;
  }

  const tripName = formatTripName(journey, lastKnownState.schedule);
  return {
    kind: KIND,
    body: change
      ? `${tripName} now leaves from platform ${platform} (was ${change.previousPlatform}).`
      : `${tripName} leaves from platform ${platform}.`,
    topic: KIND,
    expiresAtMs: journey.departureMs,
    logEntries: [{ deduplicationKey: formatKey(pushCount + 1, platform) }],
  };
}
