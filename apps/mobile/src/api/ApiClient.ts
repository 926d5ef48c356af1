import type { LiveResponse } from '@departure-tracker/domain';
import type { z } from 'zod';

import type { Device } from '../platform/Device';
import { type ApiRequest, sendRequest } from './sendRequest';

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
    // Read before the request: the app can be suspended for hours before it handles the response.
    // Latency then makes the offset slightly too large, so a countdown errs on the early side.
    const requestedAtMs = this.deviceClock.getNowMs();
    const data = await this.fetchData(schema, request);
    this.clockOffsetMs = Date.parse(data.generatedAt) - requestedAtMs;
    return data;
  }
}
