import {
  findSkippedStop,
  formatClockTime,
  getBoardingStop,
  type Instant,
  type Journey,
  MINUTE_MS,
} from '@departure-tracker/domain';

import type { DisplayContext } from '../../presentation/DisplayContext';
import { formatCountdown } from '../../presentation/formatCountdown';
import { formatArrivalTime, isLastConnectionMissed } from '../../presentation/journeyText';
import { getJourneyStatus } from '../../presentation/StatusLabel';
import { formatOtherDay, getTimeDisplay } from '../../presentation/TimeDisplay';
import type { MatchedRun } from './findLeadingRun';

export interface LeaveAdvice {
  headline: string;
  detail: string;
  isDisrupted?: boolean;
  /** The journey that `detail` recommends instead of the favourite. */
  alternativeJourney?: Journey | null;
}

type AdviceContext = DisplayContext & { nowMs: number };

function formatTime(instant: Instant, { network }: AdviceContext): string {
  return formatClockTime(instant, network.region.timeZone);
}

/** Returns "now", "in 12 min" or "at 08:06". */
function formatWhen(instant: Instant, context: AdviceContext): string {
  return (
    formatCountdown(instant, context.nowMs, context.freshness) ??
    `at ${formatTime(instant, context)}`
  );
}

/** Riders call a trip by its scheduled time, whatever its delay. */
function formatTripName(journey: Journey, context: AdviceContext): string {
  return getTimeDisplay(getBoardingStop(journey), 'departure', context).scheduledTime;
}

/** "Leave by 08:06" holds until the clock reads 08:07. */
function hasPassed(leaveAt: Instant, { nowMs }: AdviceContext): boolean {
  return nowMs >= Date.parse(leaveAt) + MINUTE_MS;
}

function formatLeaveBy(leaveAt: Instant, journey: Journey, context: AdviceContext): string {
  return `Leave by ${formatTime(leaveAt, context)} for the ${formatTripName(journey, context)}`;
}

function formatAlternative(
  { alternativeJourney, alternativeLeaveAt }: MatchedRun,
  context: AdviceContext,
): string {
  return alternativeJourney && alternativeLeaveAt
    ? formatLeaveBy(alternativeLeaveAt, alternativeJourney, context)
    : 'There’s no other trip soon';
}

function getDisruptionAdvice(run: MatchedRun, context: AdviceContext): LeaveAdvice {
  const { journey, alternativeJourney } = run;
  const status = getJourneyStatus(journey, context.freshness);
  return {
    headline: `${formatTripName(journey, context)} ${status.spokenText}`,
    detail: formatAlternative(run, context),
    isDisrupted: true,
    alternativeJourney,
  };
}

function getUnderWayAdvice({ journey }: MatchedRun, context: AdviceContext): LeaveAdvice {
  if (isLastConnectionMissed(journey)) {
    return { headline: 'Connection missed', detail: 'There’s no later one', isDisrupted: true };
  }
  return {
    headline: `Arrives at ${formatArrivalTime(journey, context.network)}`,
    detail: journey.onwardArriveAt
      ? 'On the next connection'
      : `The ${formatTripName(journey, context)} is on its way`,
  };
}

/** After `leaveAt` the rider may be on the way or still at home, so the advice serves both. */
function getLateAdvice(run: MatchedRun, context: AdviceContext): LeaveAdvice {
  const { journey, delayedLeaveAt, alternativeJourney } = run;
  const headline = `Departs ${formatWhen(journey.departAt, context)}`;
  if (delayedLeaveAt && !hasPassed(delayedLeaveAt, context)) {
    return {
      headline,
      detail: `Not left yet? Leaving by ${formatTime(delayedLeaveAt, context)} may still work, but it could make up time`,
      alternativeJourney,
    };
  }
  // The server supplies an alternative with the first poll after the run can no longer be caught.
  const detail = alternativeJourney
    ? `Not left yet? ${formatAlternative(run, context)}`
    : `Your time to leave was ${formatTime(run.leaveAt, context)}`;
  return { headline, detail, alternativeJourney };
}

export function getLeaveAdvice(run: MatchedRun, context: AdviceContext): LeaveAdvice {
  const { journey, leaveAt, alternativeJourney } = run;
  if (journey.status === 'cancelled' || findSkippedStop(journey)) {
    return getDisruptionAdvice(run, context);
  }
  if (getBoardingStop(journey).hasDeparted) {
    return getUnderWayAdvice(run, context);
  }
  if (hasPassed(leaveAt, context)) {
    return getLateAdvice(run, context);
  }
  const countdown = formatCountdown(leaveAt, context.nowMs, context.freshness);
  const detail = countdown
    ? formatLeaveBy(leaveAt, journey, context)
    : `${formatOtherDay(leaveAt, context) ?? 'Today'}, for the ${formatTripName(journey, context)}`;
  return { headline: `Leave ${formatWhen(leaveAt, context)}`, detail, alternativeJourney };
}
