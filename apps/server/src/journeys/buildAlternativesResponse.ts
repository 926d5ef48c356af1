import {
  type AlternativesQuery,
  type AlternativesResponse,
  modeSchema,
} from '@departure-tracker/domain';

import { buildLiveResponse } from '../transit/buildLiveResponse';
import type { TransitState } from '../transit/TransitState';
import { buildJourney } from './buildJourney';
import { dominatesJourney } from './dominatesJourney';
import { ALTERNATIVES_WINDOW_MS, compareByArrival, listUsableJourneys } from './listUsableJourneys';
import { resolveJourneyQuery } from './resolveJourneyQuery';
import type { LiveJourney } from './resolveLiveJourney';
import type { StationPair } from './ScheduledJourney';

const JOURNEY_COUNT_PER_MODE = 5;

/** Every comparison uses predicted times. */
function listAlternatives(
  stationPair: StationPair,
  searchedAtMs: number,
  state: TransitState,
): LiveJourney[] {
  const readyAtMs = Math.max(state.nowMs, searchedAtMs);
  const journeysInWindow = listUsableJourneys(stationPair, readyAtMs, state).filter(
    ({ legs, arrivalMs }) =>
      !legs[0].boarding.hasDeparted && arrivalMs <= readyAtMs + ALTERNATIVES_WINDOW_MS,
  );
  const journeysByDeparture = journeysInWindow
    .filter(
      (journey) =>
        !journeysInWindow.some((otherJourney) => dominatesJourney(otherJourney, journey)),
    )
    .sort((first, second) => first.departureMs - second.departureMs);
  return modeSchema.options
    .flatMap((mode) =>
      journeysByDeparture
        .filter(({ legs }) => legs[0].liveRun.run.trip.line.mode === mode)
        .slice(0, JOURNEY_COUNT_PER_MODE),
    )
    .sort(compareByArrival);
}

export function buildAlternativesResponse(
  query: AlternativesQuery,
  state: TransitState,
): AlternativesResponse {
  const { originId, destId, searchedAtMs, isTimetablePublished } = resolveJourneyQuery(
    query,
    state,
  );
  const alternatives = isTimetablePublished
    ? listAlternatives({ originId, destId }, searchedAtMs, state)
    : [];
  return buildLiveResponse(state, {
    journeys: alternatives.map((journey) => buildJourney(journey, state)),
    isTimetablePublished,
  });
}
