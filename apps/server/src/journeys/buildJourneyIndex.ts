import { HOUR_MS } from '@departure-tracker/domain';

import { sliceByTime } from '../time/sliceByTime';
import type { TimeRange } from '../time/TimeRange';
import type { Schedule } from '../timetable/Schedule';
import { dominatesJourney } from './dominatesJourney';
import { listScheduledJourneys } from './listScheduledJourneys';
import type { ScheduledJourney, StationPair } from './ScheduledJourney';

/** A search by arrival may miss a longer journey. */
const MAX_JOURNEY_DURATION_MS = 12 * HOUR_MS;

export interface JourneySearch extends StationPair {
  orderBy: 'departureMs' | 'arrivalMs';
}

export interface IndexedJourney {
  journey: ScheduledJourney;
  /** The journey's value of `orderBy`. */
  timeMs: number;
  /** The number of preceding journeys with the same `timeMs`. */
  tieIndex: number;
  /** The journeys that dominate this one for as long as they are usable. */
  dominators: ScheduledJourney[];
}

function listDominators(
  journey: ScheduledJourney,
  journeysByDeparture: ScheduledJourney[],
): ScheduledJourney[] {
  const range = { fromMs: journey.departureMs, toMs: journey.arrivalMs };
  const candidates = sliceByTime(journeysByDeparture, range, ({ departureMs }) => departureMs);
  return candidates.filter((candidate) => dominatesJourney(candidate, journey));
}

/** Lists, in order, the journeys whose value of `orderBy` is within a range. */
export function buildJourneyIndex(
  schedule: Schedule,
  search: JourneySearch,
  { fromMs, toMs }: TimeRange,
): IndexedJourney[] {
  const { orderBy } = search;
  const firstDepartureMs = orderBy === 'departureMs' ? fromMs : fromMs - MAX_JOURNEY_DURATION_MS;
  const journeys = listScheduledJourneys(schedule, search, { fromMs: firstDepartureMs, toMs });
  const orderedJourneys = journeys
    .filter((journey) => journey[orderBy] >= fromMs && journey[orderBy] <= toMs)
    .sort(
      (first, second) => first[orderBy] - second[orderBy] || first.arrivalMs - second.arrivalMs,
    );

  // A journey that departs after the range can dominate a two-leg journey within it.
  const lastArrivalMs = orderedJourneys
    .filter(({ legs }) => legs.length === 2)
    .reduce((latestMs, { arrivalMs }) => Math.max(latestMs, arrivalMs), toMs);
  const candidates =
    lastArrivalMs > toMs
      ? journeys.concat(
          listScheduledJourneys(schedule, search, { fromMs: toMs + 1, toMs: lastArrivalMs }),
        )
      : journeys;

  const indexedJourneys: IndexedJourney[] = [];
  for (const journey of orderedJourneys) {
    const timeMs = journey[orderBy];
    const previous = indexedJourneys.at(-1);
    const tieIndex = previous?.timeMs === timeMs ? previous.tieIndex + 1 : 0;
    indexedJourneys.push({
      journey,
      timeMs,
      tieIndex,
      dominators: listDominators(journey, candidates),
    });
  }
  return indexedJourneys;
}
