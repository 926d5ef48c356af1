import { buildJourneysResponse } from '../../src/journeys/buildJourneysResponse';

/** Follows a search's cursors in both directions, and returns the pages in time order. */
export function listAllPages(query, state) {
  const pages = [buildJourneysResponse(query, state)];
  while (pages[0].earlierCursor) {
    pages.unshift(buildJourneysResponse({ ...query, cursor: pages[0].earlierCursor }, state));
  }
  while (pages.at(-1).laterCursor) {
    pages.push(buildJourneysResponse({ ...query, cursor: pages.at(-1).laterCursor }, state));
  }
  return pages;
}
