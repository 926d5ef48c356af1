import { describeError } from '../monitoring/describeError';
import { redactUrls } from '../monitoring/redactUrls';
import { UpstreamError } from './UpstreamError';

const USER_AGENT = 'DepartureTracker/1.0 (transit departures server)';

interface FetchBytesOptions {
  signal: AbortSignal;
  /** Covers the whole exchange, including the body. */
  timeoutMs: number;
  /** Applies to the body after any Content-Encoding is decoded. */
  maxBytes: number;
  headers?: Record<string, string>;
}

interface FetchedBytes {
  status: number;
  headers: Headers;
  body: Buffer;
}

async function readBody(
  stream: AsyncIterable<Uint8Array> | null,
  maxBytes: number,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new Error(`the response exceeds the limit of ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Sends a GET request. Throws `UpstreamError` unless a 2xx or 304 response arrives whole. */
export async function fetchBytes(url: string, options: FetchBytesOptions): Promise<FetchedBytes> {
  const { signal, timeoutMs, maxBytes } = options;
  const requestLine = `GET ${redactUrls(url)}`;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);

  // The original error is not kept as the cause, because it can hold the whole URL.
  function throwUpstreamError(error: unknown): never {
    const reason = timeoutSignal.aborted ? `timed out after ${timeoutMs} ms` : describeError(error);
    throw new UpstreamError(`${requestLine} failed: ${reason}`);
  }

  const { ok, status, headers, body } = await fetch(url, {
    headers: { 'user-agent': USER_AGENT, ...options.headers },
    signal: AbortSignal.any([signal, timeoutSignal]),
  }).catch(throwUpstreamError);
  if (!ok && status !== 304) {
    await body?.cancel().catch(throwUpstreamError);
    throw new UpstreamError(`${requestLine} returned HTTP ${status}`, status);
  }
  return { status, headers, body: await readBody(body, maxBytes).catch(throwUpstreamError) };
}
