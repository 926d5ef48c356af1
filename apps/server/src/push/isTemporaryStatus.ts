/** Whether a request that got this HTTP status can succeed unchanged later. */
export function isTemporaryStatus(status: number): boolean {
  return status === 429 || status >= 500;
}
