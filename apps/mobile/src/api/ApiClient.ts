import type { LiveResponse } from '@departure-tracker/domain';
import type { z } from 'zod';

import type { Device } from '../platform/Device';
import { type ApiRequest, REQUEST_TIMEOUT_MS, sendRequest } from './sendRequest';

/** Validates the server's responses, and learns the server's time from them. */
export class ApiClient {
  private clockOffsetMs = 0;

  constructor(
    private readonly serverUrl: string,
    private readonly deviceClock: Device['clock'],
  ) {}

  /** Countdowns use this time, because the phone's clock can be minutes wrong. */
  getServerNowMs(): number {
    return this.deviceClock.getNowMs() + this.clockOffsetMs;
  }

  async fetchData<Data>(schema: z.ZodType<Data>, request: ApiRequest): Promise<Data> {
    return schema.parse(await sendRequest(this.serverUrl, request));
  }

  async fetchLiveData<Data extends LiveResponse>(
    schema: z.ZodType<Data>,
    request: ApiRequest,
  ): Promise<Data> {
    const requestedAtMs = this.deviceClock.getNowMs();
    const data = await this.fetchData(schema, request);
    // A longer request spans a suspension of the app, at an unknown point of which it was answered.
    if (this.deviceClock.getNowMs() - requestedAtMs <= REQUEST_TIMEOUT_MS) {
      // Latency makes the offset slightly too large, so a countdown errs on the early side.
      this.clockOffsetMs = Date.parse(data.generatedAt) - requestedAtMs;
    }
    return data;
  }
}
