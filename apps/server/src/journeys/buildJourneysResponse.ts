import type { JourneysQuery, JourneysResponse } from '@departure-tracker/domain';

import { getMaxDelayMs } from '../runs/getMaxDelayMs';
import { getEarliestDepartureMs } from '../runs/resolveLiveCall';
import { buildLiveResponse } from '../transit/buildLiveResponse';
import type { TransitState } from '../transit/TransitState';
import { buildJourney } from './buildJourney';
import type { JourneySearch } from './buildJourneyIndex';
import { getJourneyPage, type PagedSearch } from './getJourneyPage';
import { iterateJourneys } from './iterateJourneys';
import { formatCursor, type JourneyCursor, parseCursor } from './JourneyCursor';
import { resolveJourneyQuery } from './resolveJourneyQuery';
import { resolveLiveJourney } from './resolveLiveJourney';

const EMPTY_PAGE = { journeys: [], earlierCursor: null, laterCursor: null };

/** Pages are in scheduled order, so the first begins at any late run that has yet to leave. */
function getFirstCursor(
  search: JourneySearch,
  searchedAtMs: number,
  state: TransitState,
): JourneyCursor {
  if (search.orderBy === 'arrivalMs') {
    return { direction: 'earlier', timeMs: searchedAtMs + 1, tieIndex: 0 };
  }
  const lateRange = { fromMs: searchedAtMs - getMaxDelayMs(state), toMs: searchedAtMs - 1 };
  for (const { journey, timeMs, tieIndex } of iterateJourneys(state.schedule, search, lateRange)) {
    const [{ boarding }] = resolveLiveJourney(journey, state).legs;
    if (getEarliestDepartureMs(boarding) >= searchedAtMs) {
      return { direction: 'later', timeMs, tieIndex };
    }
  }
  return { direction: 'later', timeMs: searchedAtMs, tieIndex: 0 };
}

export function buildJourneysResponse(query: JourneysQuery, state: TransitState): JourneysResponse {
  const { originId, destId, searchedAtMs, searchableRange, isTimetablePublished } =
    resolveJourneyQuery(query, state);
  const orderBy = query.arriveBy ? 'arrivalMs' : 'departureMs';
  const search: PagedSearch = { originId, destId, orderBy, searchableRange };
  const cursor =
    query.cursor === undefined
      ? getFirstCursor(search, searchedAtMs, state)
      : parseCursor(query.cursor);
  const page = isTimetablePublished ? getJourneyPage(search, cursor, state) : EMPTY_PAGE;

  return buildLiveResponse(state, {
    journeys: page.journeys.map((journey) => buildJourney(journey, state)),
    isTimetablePublished,
    earlierCursor: page.earlierCursor && formatCursor(page.earlierCursor),
    laterCursor: page.laterCursor && formatCursor(page.laterCursor),
  });
}
