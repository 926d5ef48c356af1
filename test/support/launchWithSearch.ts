import { launchApp } from './launchApp';
import { openTab } from './ui';

/** Opens Trip Finder on a remembered search, which saves the four transitions of entering it. */
export async function launchWithSearch(originId, destId, options = {}) {
  const session = await launchApp({ lastSearch: { originId, destId }, ...options });
  await openTab('TripFinder');
  return session;
}
