import type { Clock } from '../../time/Clock';
import type { PushMessage, PushResult, PushSender } from '../PushSender';
import { buildFcmPayload } from './buildFcmPayload';
import { createAuthClient } from './createAuthClient';
import { parseFcmResponse } from './parseFcmResponse';
import { parseServiceAccount } from './parseServiceAccount';

interface FcmSenderOptions {
  baseUrl: string;
  /** The content of the service account's key file. */
  serviceAccountJson: string;
  clock: Clock;
}

/** Sends to Android devices through FCM HTTP v1. Throws when `serviceAccountJson` is invalid. */
export function createFcmSender(options: FcmSenderOptions): PushSender {
  const { baseUrl, serviceAccountJson, clock } = options;
  const serviceAccount = parseServiceAccount(serviceAccountJson);
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, baseUrl);
  let authClient = createAuthClient(serviceAccount);

  async function postMessage(message: PushMessage, signal: AbortSignal): Promise<PushResult> {
    const headers = await authClient.getRequestHeaders();
    headers.set('content-type', 'application/json');
    const body = buildFcmPayload(message, clock.getNowMs());
    const response = await fetch(sendUrl, { method: 'POST', headers, body, signal });
    return parseFcmResponse(response, clock.getNowMs());
  }

  return {
    async sendPush(message, signal) {
      const usedAuthClient = authClient;
      const result = await postMessage(message, signal);
      if (result.outcome !== 'rejected' || result.reason !== 'HTTP 401') {
        return result;
      }
      // A new client has no cached token. Only the first refusal of a batch replaces the client.
      if (authClient === usedAuthClient) {
        authClient = createAuthClient(serviceAccount);
      }
      return postMessage(message, signal);
    },
    close() {
      // The idle connections of fetch do not keep the process running.
    },
  };
}
