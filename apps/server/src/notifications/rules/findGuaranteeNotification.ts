import { addDays, DAY_MS, type Guarantee } from '@departure-tracker/domain';

import type { LiveJourney } from '../../journeys/resolveLiveJourney';
import { wasSent } from '../deduplication';
import type { DueNotification } from '../DueNotification';
import { getServiceDate } from '../getServiceDate';
import type { Rider } from '../Recipient';
import type { RuleContext } from '../RuleContext';
import { formatTripName } from '../text/journeyNames';
import { getDestinationCall } from './getDestinationCall';

const KIND = 'guarantee';
/** A `CalendarDate` parses as midnight in UTC. */
const DEADLINE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

/** An observed arrival decides alone, because a later cancellation no longer affects the rider. */
function describeQualifyingEvent(journey: LiveJourney, thresholdMin: number): string | undefined {
  const { isArrivalObserved, arrivalDelaySeconds } = getDestinationCall(journey);
  if (isArrivalObserved) {
    const delayMin = Math.floor((arrivalDelaySeconds ?? 0) / 60);
    return delayMin >= thresholdMin ? `arrived ${delayMin} min late` : undefined;
  }
  return journey.progress.status === 'cancelled' ? 'was cancelled' : undefined;
}

function isCovered({ scheduledJourney }: LiveJourney, { modes }: Guarantee): boolean {
  return scheduledJourney.legs.every(({ run }) => modes.includes(run.trip.line.mode));
}

/** Due on a cancellation or an observed late arrival, never on a prediction, which may recover. */
export function findGuaranteeNotification(
  journey: LiveJourney,
  { sentEntries }: Rider,
  { state, guarantee }: RuleContext,
): DueNotification | undefined {
  const qualifyingEvent = guarantee && describeQualifyingEvent(journey, guarantee.thresholdMin);
  if (!qualifyingEvent || !isCovered(journey, guarantee) || wasSent(sentEntries, KIND)) {
    return undefined;
  }
  const { claimUrl, claimPeriodDays } = guarantee;
  const serviceDate = getServiceDate(journey.scheduledJourney);
  const claimDeadline = claimPeriodDays ? addDays(serviceDate, claimPeriodDays) : undefined;
  const deadlineNote = claimDeadline
    ? ` Claim by ${DEADLINE_FORMAT.format(new Date(claimDeadline))}.`
    : '';
  const tripName = formatTripName(journey, state.schedule);
  return {
    kind: KIND,
    body: `${tripName} ${qualifyingEvent} and may qualify for the service guarantee.${deadlineNote}`,
    topic: KIND,
    // The history keeps the claim for a phone that is offline for longer.
    expiresAtMs: state.nowMs + DAY_MS,
    logEntries: [{ deduplicationKey: KIND }],
    claimUrl,
    claimDeadline,
  };
}
