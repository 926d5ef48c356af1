/** Requests the feed named `feedName` once. */
export function fetchFeed(feeds, feedName, { schedule, nowMs }) {
  const feed = feeds.find(({ name }) => name === feedName);
  return feed.fetchUpdate({ schedule, nowMs, signal: new AbortController().signal });
}
