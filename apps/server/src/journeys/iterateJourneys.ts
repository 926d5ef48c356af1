import { HOUR_MS } from '@departure-tracker/domain';

import { sliceByTime } from '../time/sliceByTime';
import type { TimeRange } from '../time/TimeRange';
import type { Schedule } from '../timetable/Schedule';
import { ScheduleCache } from '../timetable/ScheduleCache';
import { buildJourneyIndex, type IndexedJourney, type JourneySearch } from './buildJourneyIndex';

/** Journeys are indexed once per partition of time. Unlike service days, these never overlap. */
const PARTITION_MS = 6 * HOUR_MS;
/** About 60 MB on GO's timetable. */
const MAX_CACHED_JOURNEY_COUNT = 100_000;

const partitionCache = new ScheduleCache<IndexedJourney[]>(
  MAX_CACHED_JOURNEY_COUNT,
  (partition) => partition.length + 1,
);

function getPartition(schedule: Schedule, search: JourneySearch, index: number): IndexedJourney[] {
  const { originId, destId, orderBy } = search;
  return partitionCache.getOrCompute(schedule, [originId, destId, orderBy, index], () => {
    const fromMs = index * PARTITION_MS;
    return buildJourneyIndex(schedule, search, { fromMs, toMs: fromMs + PARTITION_MS - 1 });
  });
}

/** Every journey, direct or through the hub, stays on the lines of one corridor. */
function hasCommonCorridor(schedule: Schedule, { originId, destId }: JourneySearch): boolean {
  const destinationCorridors = schedule.getCorridors(destId);
  return [...schedule.getCorridors(originId)].some((corridor) =>
    destinationCorridors.has(corridor),
  );
}

/** Lazily yields the journeys whose `timeMs` is within `range`, dominated ones included. */
export function* iterateJourneys(
  schedule: Schedule,
  search: JourneySearch,
  range: TimeRange,
  order: 'ascending' | 'descending' = 'ascending',
): Generator<IndexedJourney, void> {
  // Otherwise a search that can find nothing would index every partition of its range.
  if (!hasCommonCorridor(schedule, search)) {
    return;
  }
  const firstIndex = Math.floor(range.fromMs / PARTITION_MS);
  const lastIndex = Math.floor(range.toMs / PARTITION_MS);
  for (let offset = 0; offset <= lastIndex - firstIndex; offset += 1) {
    const index = order === 'ascending' ? firstIndex + offset : lastIndex - offset;
    const partition = getPartition(schedule, search, index);
    const indexedJourneys = sliceByTime(partition, range, ({ timeMs }) => timeMs);
    yield* order === 'ascending' ? indexedJourneys : indexedJourneys.reverse();
  }
}
