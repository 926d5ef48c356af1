import { MINUTE_MS } from '@departure-tracker/domain';
import { z } from 'zod';

import { UpstreamError } from '../../http/UpstreamError';
import { formatInstant } from '../../time/formatInstant';
import type { FeedRequest } from '../FeedSource';
import { fetchFeedBody } from '../fetchFeedBody';

/** Repeating a refused call can get the key suspended. */
const PAUSE_MS = 5 * MINUTE_MS;
const SUCCESS_CODES = ['200', '204'];

const errorEnvelopeSchema = z.object({
  Metadata: z.object({ ErrorCode: z.string().regex(/^\d{3}$/) }),
});

export interface MetrolinxOptions {
  baseUrl: string;
  apiKey: string;
}

/**
 * Calls the Metrolinx Open Data API. A response can echo the request's URL, which holds the key, so
 * no error quotes a response or keeps a cause.
 */
export class MetrolinxClient {
  /** Set by 429, which concerns the key. */
  private keyPausedUntilMs = 0;
  /** Set by 401 and 403, which can concern a single endpoint. */
  private readonly pausedUntilMsByEndpoint = new Map<string, number>();

  constructor(private readonly options: MetrolinxOptions) {}

  /** `pathParameter` is appended to `endpoint` as one path segment. */
  async fetchJson(
    endpoint: string,
    { nowMs, signal }: FeedRequest,
    pathParameter?: string,
  ): Promise<unknown> {
    this.throwIfPaused(endpoint, nowMs);
    try {
      const body = await fetchFeedBody(this.buildUrl(endpoint, pathParameter), signal);
      return parseResponse(body, endpoint);
    } catch (error) {
      if (error instanceof UpstreamError) {
        this.pauseIfRefused(endpoint, error.status, nowMs);
      }
      throw error;
    }
  }

  private buildUrl(endpoint: string, pathParameter: string | undefined): string {
    const { baseUrl, apiKey } = this.options;
    const path = pathParameter ? `${endpoint}/${encodeURIComponent(pathParameter)}` : endpoint;
    return `${baseUrl.replace(/\/$/, '')}/${path}?key=${encodeURIComponent(apiKey)}`;
  }

  private throwIfPaused(endpoint: string, nowMs: number): void {
    const endpointPausedUntilMs = this.pausedUntilMsByEndpoint.get(endpoint) ?? 0;
    const pausedUntilMs = Math.max(this.keyPausedUntilMs, endpointPausedUntilMs);
    if (nowMs < pausedUntilMs) {
      throw new UpstreamError(
        `${endpoint} is paused until ${formatInstant(pausedUntilMs)} after a refused call`,
      );
    }
  }

  private pauseIfRefused(endpoint: string, status: number | undefined, nowMs: number): void {
    if (status === 429) {
      this.keyPausedUntilMs = nowMs + PAUSE_MS;
    } else if (status === 401 || status === 403) {
      this.pausedUntilMsByEndpoint.set(endpoint, nowMs + PAUSE_MS);
    }
  }
}

/** A failure can arrive under HTTP 200, with its status in `Metadata.ErrorCode`. */
function parseResponse(body: Buffer, endpoint: string): unknown {
  const json = parseJson(body, endpoint);
  const errorCode = errorEnvelopeSchema.safeParse(json).data?.Metadata.ErrorCode;
  if (errorCode && !SUCCESS_CODES.includes(errorCode)) {
    throw new UpstreamError(`${endpoint} returned ErrorCode ${errorCode}`, Number(errorCode));
  }
  return json;
}

function parseJson(body: Buffer, endpoint: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    throw new UpstreamError(`${endpoint} returned ${body.length} bytes that are not JSON`);
  }
}
