import { DAY_MS } from '@departure-tracker/domain';

import type { TimeRange } from '../time/TimeRange';
import type { TransitState } from '../transit/TransitState';
import type { IndexedJourney, JourneySearch } from './buildJourneyIndex';
import { iterateJourneys } from './iterateJourneys';
import type { JourneyCursor } from './JourneyCursor';
import { isUsable, type LiveJourney, resolveLiveJourney } from './resolveLiveJourney';

const PAGE_SIZE = 10;
/** Spans the gap of a service that runs once a week. */
const MAX_PAGE_SPAN_MS = 7 * DAY_MS;

export interface PagedSearch extends JourneySearch {
  searchableRange: TimeRange;
}

interface JourneyPage {
  journeys: LiveJourney[];
  /** A cursor is null when its page would be empty. */
  earlierCursor: JourneyCursor | null;
  laterCursor: JourneyCursor | null;
}

function isBeyondCursor({ timeMs, tieIndex }: IndexedJourney, cursor: JourneyCursor): boolean {
  const isLater = timeMs === cursor.timeMs ? tieIndex >= cursor.tieIndex : timeMs > cursor.timeMs;
  return cursor.direction === 'later' ? isLater : !isLater;
}

function isDominated({ journey, dominators }: IndexedJourney, state: TransitState): boolean {
  return dominators.some((dominator) => {
    const liveDominator = resolveLiveJourney(dominator, state);
    // A missed connection shows its next onward run, so its first leg needs no second row.
    const hasSameFirstRun = dominator.legs[0].run.key === journey.legs[0].run.key;
    return hasSameFirstRun ? liveDominator.isServed : isUsable(liveDominator);
  });
}

/** Lists, in ascending order, the `limit` undominated journeys that are nearest to `cursor`. */
function listJourneysBeyond(
  search: PagedSearch,
  cursor: JourneyCursor,
  limit: number,
  state: TransitState,
): IndexedJourney[] {
  const isLater = cursor.direction === 'later';
  const pageStartMs = isLater ? cursor.timeMs : cursor.timeMs - MAX_PAGE_SPAN_MS;
  const range = {
    fromMs: Math.max(pageStartMs, search.searchableRange.fromMs),
    toMs: Math.min(pageStartMs + MAX_PAGE_SPAN_MS, search.searchableRange.toMs),
  };
  const order = isLater ? 'ascending' : 'descending';

  const indexedJourneys: IndexedJourney[] = [];
  for (const indexedJourney of iterateJourneys(state.schedule, search, range, order)) {
    if (isBeyondCursor(indexedJourney, cursor) && !isDominated(indexedJourney, state)) {
      indexedJourneys.push(indexedJourney);
    }
    if (indexedJourneys.length === limit) {
      break;
    }
  }
  return isLater ? indexedJourneys : indexedJourneys.reverse();
}

export function getJourneyPage(
  search: PagedSearch,
  cursor: JourneyCursor,
  state: TransitState,
): JourneyPage {
  const indexedJourneys = listJourneysBeyond(search, cursor, PAGE_SIZE, state);
  const last = indexedJourneys.at(-1);
  const start = indexedJourneys[0] ?? cursor;
  const end = last ? { timeMs: last.timeMs, tieIndex: last.tieIndex + 1 } : cursor;
  const keepUnlessEmpty = (nextCursor: JourneyCursor): JourneyCursor | null =>
    listJourneysBeyond(search, nextCursor, 1, state).length > 0 ? nextCursor : null;

  return {
    journeys: indexedJourneys.map(({ journey }) => resolveLiveJourney(journey, state)),
    earlierCursor: keepUnlessEmpty({
      direction: 'earlier',
      timeMs: start.timeMs,
      tieIndex: start.tieIndex,
    }),
    laterCursor: keepUnlessEmpty({
      direction: 'later',
      timeMs: end.timeMs,
      tieIndex: end.tieIndex,
    }),
  };
}
