import { type LiveJourney, resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import { wasSent } from '../deduplication';
import type { DueNotification } from '../DueNotification';
import type { Rider } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { formatTripName } from '../text/journeyNames';

const KIND = 'platformChange';

/** Due when a feed assigns or changes the boarding platform, never for the timetable's platform. */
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

  // Keys are numbered, because a change back to an earlier platform is sent too. They name the
  // station, because an edit can change the favourite's boarding stop.
  const keyPrefix = `platform:${call.stationId}:`;
  const platformEntries = sentEntries.filter((entry) =>
    entry.deduplicationKey.startsWith(keyPrefix),
  );
  const pushCount = platformEntries.length;
  const formatKey = (pushNumber: number): string => `${keyPrefix}${pushNumber}:${platform}`;
  // Another process may have pushed a change that this one has not polled yet.
  const isNewerThanLog = platformEntries.every(
    ({ sentAtMs }) => change && change.changedAtMs >= sentAtMs,
  );
  const isNew = isNewerThanLog && !wasSent(platformEntries, formatKey(pushCount));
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
    logEntries: [{ deduplicationKey: formatKey(pushCount + 1) }],
  };
}
