/** For text that may not be JSON, and that must not be quoted as JSON.parse's error would. */
export function parseJsonOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
