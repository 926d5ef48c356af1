/** A FeedMessage nests 7 levels deep. The limit keeps the recursion within the stack. */
const MAX_DEPTH = 16;
/** No field has a longer name, and converting one of several megabytes would exhaust the heap. */
const MAX_NAME_LENGTH = 64;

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
  const converted: Record<string, unknown> = {};
  for (const name of Object.keys(value)) {
    const field: unknown = Reflect.get(value, name);
    if (field !== null && name.length <= MAX_NAME_LENGTH) {
      converted[convertToCamelCase(name)] = convertFeedMessageJson(field, depth + 1);
    }
  }
  return converted;
}

function convertToCamelCase(name: string): string {
  return name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}
