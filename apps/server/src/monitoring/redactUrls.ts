const URL_PATTERN = /:\/\/[^\s"]+/g;

/** Removes the credentials and the query string of each URL in `text`: either can hold a key. */
export function redactUrls(text: string): string {
  return text.replace(URL_PATTERN, (url) => url.replace(/\?.*/, '').replace(/^:\/\/[^/]*@/, '://'));
}
