import { SECOND_MS } from '@departure-tracker/domain';

import { fetchBytes } from '../http/fetchBytes';

const FEED_TIMEOUT_MS = 10 * SECOND_MS;

/** GO's trip updates at rush hour are 470 kB as JSON and 100 kB as protobuf. */
const MAX_BYTES_BY_FORMAT = { json: 8 * 1024 * 1024, protobuf: 2 * 1024 * 1024 };

/** Downloads one realtime response within the limits that apply to every feed. */
export async function fetchFeedBody(
  url: string,
  format: keyof typeof MAX_BYTES_BY_FORMAT,
  signal: AbortSignal,
): Promise<Buffer> {
  const { body } = await fetchBytes(url, {
    signal,
    timeoutMs: FEED_TIMEOUT_MS,
    maxBytes: MAX_BYTES_BY_FORMAT[format],
  });
  return body;
}
