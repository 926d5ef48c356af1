import { buildJourneysResponse } from '../../src/journeys/buildJourneysResponse';

/** Makes a cursor that never advances fail its test instead of hanging it. */
const MAX_PAGE_COUNT = 100;

/** Follows a search's cursors in both directions, and returns the pages in time order. */
export function listAllPages(query, state) {
  const pages = [buildJourneysResponse(query, state)];
  while (pages[0].earlierCursor && pages.length < MAX_PAGE_COUNT) {
    pages.unshift(buildJourneysResponse({ ...query, cursor: pages[0].earlierCursor }, state));
  }
  while (pages.at(-1).laterCursor && pages.length < MAX_PAGE_COUNT) {
    pages.push(buildJourneysResponse({ ...query, cursor: pages.at(-1).laterCursor }, state));
  }
  return pages;
}
