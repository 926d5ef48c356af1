import { SECOND_MS } from '@departure-tracker/domain';

import { fetchBytes } from '../http/fetchBytes';

const FEED_TIMEOUT_MS = 10 * SECOND_MS;
/** About 17 times GO's trip updates at rush hour, as JSON. */
const MAX_FEED_BYTES = 8 * 1024 * 1024;

/** Downloads one realtime response within the limits that apply to every feed. */
export async function fetchFeedBody(url: string, signal: AbortSignal): Promise<Buffer> {
  const { body } = await fetchBytes(url, {
    signal,
    timeoutMs: FEED_TIMEOUT_MS,
    maxBytes: MAX_FEED_BYTES,
  });
  return body;
}
