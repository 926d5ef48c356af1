import { DAY_MS, HOUR_MS } from '@departure-tracker/domain';

import { ScheduleCache } from '../cache/ScheduleCache';
import { sliceByTime } from '../time/sliceByTime';
import type { TimeRange } from '../time/TimeRange';
import type { Schedule } from '../timetable/Schedule';
import { dominates } from './dominates';
import { listScheduledJourneys } from './listScheduledJourneys';
import type { ScheduledJourney, StationPair } from './ScheduledJourney';

// The journeys between two stations depend on the schedule alone, so they are computed once per
// partition of 24 hours. Unlike service days, partitions never overlap and need no merging.

const PARTITION_MS = DAY_MS;
const MAX_JOURNEY_DURATION_MS = 12 * HOUR_MS;
const MAX_CACHED_JOURNEY_COUNT = 100_000;

export interface JourneySearch extends StationPair {
  orderBy: 'departureMs' | 'arrivalMs';
}

export interface IndexedJourney {
  journey: ScheduledJourney;
  /** The journey's value of `orderBy`. */
  timeMs: number;
  /** The number of preceding journeys with the same `timeMs`. */
  tieIndex: number;
  /** The journeys that dominate this one for as long as they run. */
  dominators: ScheduledJourney[];
}

function listDominators(
  journey: ScheduledJourney,
  journeysByDeparture: ScheduledJourney[],
): ScheduledJourney[] {
  const range = { fromMs: journey.departureMs, toMs: journey.arrivalMs };
  const candidates = sliceByTime(journeysByDeparture, range, ({ departureMs }) => departureMs);
  return candidates.filter((candidate) => dominates(candidate, journey));
}

function buildPartition(
  schedule: Schedule,
  search: JourneySearch,
  startMs: number,
): IndexedJourney[] {
  const { orderBy } = search;
  const endMs = startMs + PARTITION_MS;
  const journeys = listScheduledJourneys(schedule, search, {
    fromMs: startMs - MAX_JOURNEY_DURATION_MS,
    toMs: endMs + MAX_JOURNEY_DURATION_MS,
  });
  const orderedJourneys = journeys
    .filter((journey) => journey[orderBy] >= startMs && journey[orderBy] < endMs)
    .sort(
      (first, second) => first[orderBy] - second[orderBy] || first.arrivalMs - second.arrivalMs,
    );

  const partition: IndexedJourney[] = [];
  for (const journey of orderedJourneys) {
    const previous = partition.at(-1);
    partition.push({
      journey,
      timeMs: journey[orderBy],
      tieIndex: previous?.timeMs === journey[orderBy] ? previous.tieIndex + 1 : 0,
      dominators: listDominators(journey, journeys),
    });
  }
  return partition;
}

const partitionCache = new ScheduleCache<IndexedJourney[]>(
  MAX_CACHED_JOURNEY_COUNT,
  (partition) => partition.length + 1,
);

function getPartition(schedule: Schedule, search: JourneySearch, index: number): IndexedJourney[] {
  const { originId, destId, orderBy } = search;
  return partitionCache.getOrCompute(schedule, [originId, destId, orderBy, index], () =>
    buildPartition(schedule, search, index * PARTITION_MS),
  );
}

/** Lazily yields the journeys whose `timeMs` is within `range`, dominated ones included. */
export function* iterateJourneys(
  schedule: Schedule,
  search: JourneySearch,
  range: TimeRange,
  order: 'ascending' | 'descending' = 'ascending',
): Generator<IndexedJourney, void> {
  const firstIndex = Math.floor(range.fromMs / PARTITION_MS);
  const lastIndex = Math.floor(range.toMs / PARTITION_MS);
  for (let offset = 0; offset <= lastIndex - firstIndex; offset += 1) {
    const index = order === 'ascending' ? firstIndex + offset : lastIndex - offset;
    const partition = getPartition(schedule, search, index);
    const indexedJourneys = sliceByTime(partition, range, ({ timeMs }) => timeMs);
    yield* order === 'ascending' ? indexedJourneys : indexedJourneys.reverse();
  }
}
