import type { Clock } from '../../time/Clock';
import type { PushMessage, PushResult, PushSender } from '../PushSender';
import { ApnsConnection } from './ApnsConnection';
import { type ApnsCredentials, ApnsProviderTokens } from './ApnsProviderTokens';
import { buildApnsRequest } from './buildApnsRequest';
import { parseApnsResponse } from './parseApnsResponse';

interface ApnsSenderOptions extends ApnsCredentials {
  baseUrl: string;
  bundleId: string;
  clock: Clock;
}

/** Sends to iOS devices. Throws when `privateKey` cannot sign APNs provider tokens. */
export function createApnsSender(options: ApnsSenderOptions): PushSender {
  const { baseUrl, bundleId, clock, ...credentials } = options;
  const providerTokens = new ApnsProviderTokens(credentials, clock);
  const connection = new ApnsConnection(baseUrl);

  async function postMessage(
    message: PushMessage,
    providerToken: string,
    signal: AbortSignal,
  ): Promise<PushResult> {
    const request = buildApnsRequest(message, bundleId, providerToken);
    return parseApnsResponse(await connection.sendRequest(request, signal));
  }

  return {
    async sendPush(message, signal) {
      const providerToken = providerTokens.getToken();
      const result = await postMessage(message, providerToken, signal);
      if (result.outcome === 'rejected' && result.reason === 'ExpiredProviderToken') {
        providerTokens.invalidateToken(providerToken);
        return postMessage(message, providerTokens.getToken(), signal);
      }
      return result;
    },
    close: () => connection.close(),
  };
}
