/** A FeedMessage nests 7 levels deep. The limit keeps the recursion within the stack. */
const MAX_DEPTH = 16;

/**
 * Converts the API's JSON form of GTFS-Realtime, which has snake_case names and explicit nulls, to
 * the input of `parseFeedMessage`.
 */
export function convertFeedMessageJson(value: unknown, depth = 0): unknown {
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map((element) => convertFeedMessageJson(element, depth + 1));
  }
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, field]) => field !== null)
      .map(([name, field]) => [convertToCamelCase(name), convertFeedMessageJson(field, depth + 1)]),
  );
}

function convertToCamelCase(name: string): string {
  return name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}
