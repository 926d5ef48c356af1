import { MINUTE_MS } from '@departure-tracker/domain';

import { UpstreamError } from '../../http/UpstreamError';
import { formatInstant } from '../../time/formatInstant';
import type { FeedRequest } from '../FeedSource';
import { fetchFeedBody } from '../fetchFeedBody';
import { parseResponse } from './parseResponse';

/** Repeating a refused call can get the key suspended. */
const PAUSE_MS = 5 * MINUTE_MS;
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
      const body = await fetchFeedBody(this.buildUrl(endpoint, pathParameter), 'json', signal);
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
