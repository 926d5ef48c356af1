import {
  type AlternativesQuery,
  createJourneyReference,
  formatClockTime,
  getBoardingStop,
  getLocalDate,
  type Journey,
  MINUTE_MS,
} from '@departure-tracker/domain';

import type { DisplayContext } from '../../presentation/DisplayContext';
import { getTimeDisplay } from '../../presentation/TimeDisplay';

/** A rider who learns of a disruption early can also take the trip before. */
const LOOKBACK_MS = 30 * MINUTE_MS;

/** Searches around the departure of a disrupted journey. The server omits trips that have left. */
export function createReplacementQuery(
  journey: Journey,
  context: DisplayContext,
): AlternativesQuery {
  const { timeZone } = context.network.region;
  const { originId, destId } = createJourneyReference(journey);
  const { scheduledAt } = getTimeDisplay(getBoardingStop(journey), 'departure', context);
  const startMs = Date.parse(scheduledAt) - LOOKBACK_MS;
  return {
    originId,
    destId,
    date: getLocalDate(startMs, timeZone),
    time: formatClockTime(startMs, timeZone),
  };
}
