import { formatClockTime, MINUTE_MS } from '@departure-tracker/domain';

import { isUsable, type LiveJourney, resolveLiveJourney } from '../../journeys/resolveLiveJourney';
import { wasSent } from '../deduplication';
import type { DueNotification } from '../DueNotification';
import type { Subscriber } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { formatTripName } from '../text/journeyNames';
import { getDestinationCall } from './getDestinationCall';

const KIND = 'arrivalReminder';

function describeArrival(journey: LiveJourney, arrivalTime: string): string {
  const { liveRun, arrivalDelaySeconds } = getDestinationCall(journey);
  if (arrivalDelaySeconds === null) {
    return `is due at ${arrivalTime}. Live times are unavailable, so this is the last known time.`;
  }
  return liveRun.estimatedDelaySeconds === null
    ? `arrives at ${arrivalTime}.`
    : `is estimated to arrive at ${arrivalTime}.`;
}

/** Due `reminderLeadMin` before the last known arrival, so that a feed outage cannot suppress it. */
export function findArrivalReminder(
  journey: LiveJourney,
  { reminderLeadMin, sentEntries }: Subscriber,
  { lastKnownState }: RuleContext,
): DueNotification | undefined {
  const { schedule, nowMs } = lastKnownState;
  const lastKnownJourney = resolveLiveJourney(journey.scheduledJourney, lastKnownState);
  const { arrivalMs } = lastKnownJourney;
  const isDue = arrivalMs - reminderLeadMin * MINUTE_MS <= nowMs && nowMs < arrivalMs;
  if (!isDue || !isUsable(lastKnownJourney) || wasSent(sentEntries, KIND)) {
    return undefined;
  }
  const arrivalTime = formatClockTime(arrivalMs, schedule.timeZone);
  return {
    kind: KIND,
    body: `${formatTripName(journey, schedule)} ${describeArrival(journey, arrivalTime)}`,
    topic: KIND,
    expiresAtMs: arrivalMs,
    logEntries: [{ deduplicationKey: KIND }],
  };
}
